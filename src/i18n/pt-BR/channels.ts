export const channels = {
  title: 'Canais e taxas',
  subtitle: 'Onde você vende e quanto paga',
  add: 'Adicionar canal',
  save: 'Salvar canal',
  saved: 'Canal salvo',
  deleteMessage:
    '“{{name}}” deixa de aparecer nas novas vendas. As vendas já registradas não mudam.',
  note: 'Escolha o canal ao registrar uma venda e a taxa já vem preenchida. **Mudar uma taxa não altera as vendas antigas.**',
  fee: {
    value: 'Taxa de {{fee}}',
    none: 'Sem taxa',
    missing: 'Taxa não informada',
  },
  empty: {
    title: 'Onde você vende?',
    message: 'Cadastre cada loja ou maquininha com a taxa dela, e o Sobra faz a conta por você.',
  },
  form: {
    addTitle: 'Novo canal',
    editTitle: 'Editar canal',
    name: 'Nome do canal',
    nameExample: 'Ex.: Instagram',
    feeTitle: 'Taxa por venda',
    feePercent: 'Porcentagem (%)',
    fixedFee: 'Valor fixo',
    isFeeFree: 'Não cobra taxa',
    feeHint:
      'A taxa muda conforme o plano e o produto. Confira a sua no painel da plataforma ou no app da maquininha.',
    example: 'Numa venda de {{grossValue}}, a taxa é de **{{fee}}**.',
    errors: {
      nameRequired: 'Dê um nome ao canal.',
      duplicateName: 'Você já tem um canal com esse nome.',
    },
  },
};
