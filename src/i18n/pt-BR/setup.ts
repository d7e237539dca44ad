export const setup = {
  welcome: {
    profit: {
      title: 'O lucro real de cada venda',
      detail: 'Já sem custo, taxa, frete e embalagem',
    },
    treasury: {
      title: 'Quanto você pode retirar',
      detail: 'Sem mexer no dinheiro do estoque',
    },
    tax: {
      title: 'Em dia com a Receita',
      detail: 'Limite do MEI, DAS e relatórios prontos',
    },
    privacy: {
      title: 'Tudo só no seu celular',
      detail: 'Sem conta, sem internet, com criptografia',
    },
    start: 'Começar',
    restore: 'Já tenho um backup',
  },
  step: '{{stepNumber}} de {{stepCount}}',
  privacyNote: 'Seus dados ficam só neste celular.',
  mode: {
    title: 'Como você trabalha?',
    message: 'Dá para trocar depois com um toque, sem perder nada.',
    MEI: {
      title: 'Sou MEI',
      description: 'Tenho CNPJ e pago o DAS todo mês.',
    },
    CPF: {
      title: 'Trabalho por conta própria',
      description: 'Uso só o meu CPF.',
    },
  },
  profile: {
    title: {
      MEI: 'Conte sobre o seu MEI',
      CPF: 'Conte sobre o seu trabalho',
    },
    message: 'Usamos esses dados no seu limite e nos relatórios.',
  },
  permissions: {
    title: 'Quase pronto',
    message:
      'Entre mais rápido com a digital ou o rosto e deixe o Sobra avisar quando um limite ou prazo chegar perto.',
  },
  finish: 'Concluir',
};
