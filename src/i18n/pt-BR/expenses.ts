export const expenses = {
  add: 'Registrar despesa',
  all: 'Todas as despesas',
  categories: {
    shipping: 'Frete',
    packaging: 'Embalagem',
    fees: 'Taxas',
    refunds: 'Devoluções',
    logistics: 'Logística',
    other: 'Outras',
  },
  tableUnit: 'Valores em R$',
  emptyYear: 'Nenhuma neste ano. Anote o que você gasta fora das vendas, como internet e gasolina.',
  deductedInSales: 'Já descontado em cada venda',
  deductedNote:
    'Esses valores já saíram do lucro das vendas. Não precisa lançar de novo como despesa.',
  periodTotal: 'Total em {{period}}',
  noEntries: {
    title: 'Nada por aqui',
    message: 'Nenhum lançamento em {{period}}.',
  },
  deleteMessage: '“{{description}}”, de {{amount}}, sai das suas despesas.',
  form: {
    amount: 'Valor da despesa',
    noteExample: 'Ex.: Conta de internet',
    category: 'Categoria',
    materialNote: '**Comprou material?** Se ele já está no custo dos serviços, não lance de novo.',
    stockNote:
      '**Comprou mercadoria?** Não lance aqui: ela entra no custo por unidade de cada venda.',
  },
};
