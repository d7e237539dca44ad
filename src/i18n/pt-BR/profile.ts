export const profile = {
  title: 'Meu cadastro',
  saved: 'Cadastro salvo',
  name: {
    MEI: 'Nome do negócio',
    CPF: 'Seu nome',
  },
  openingDate: 'Data de abertura',
  openingDateHint: 'Está no seu certificado de MEI (CCMEI).',
  das: {
    question: 'Seu DAS está em dia?',
    answers: { upToDate: 'Sim, em dia', overdue: 'Tenho atrasados' },
    upToDateHint: 'Vamos marcar como pagos os meses até {{month}}.',
    firstUnpaidMonth: 'Qual é o mês mais antigo sem pagar?',
    overdueHint: 'Os anteriores ficam como pagos. Dá para ajustar no Guia do DAS.',
  },
  limit: {
    MEI: 'Limite anual em {{year}}',
    CPF: 'Seu limite por mês',
  },
  limitHint: {
    MEI: 'Valor do ano inteiro. No ano da abertura, calculamos a parte proporcional.',
    CPF: 'Avisamos quando a renda do mês chegar perto desse valor.',
  },
  activities: 'O que você faz?',
  activitiesHint: 'Marque uma ou mais',
  activityDescriptions: {
    resale: 'Compro produtos para vender',
    manufacturing: 'Faço o que vendo: comida, artesanato, roupa',
    service: 'Beleza, consertos, aulas, entregas',
  },
  errors: {
    nameRequired: 'Informe o nome.',
    taxIdRequired: 'Informe o {{document}}.',
    taxIdInvalid: 'Esse {{document}} não é válido. Confira cada dígito.',
    openingDateRequired: 'Escolha a data de abertura.',
    openingDateTooLate: 'A abertura não pode ser depois deste ano.',
    activityRequired: 'Marque pelo menos uma atividade.',
  },
};
