export const csvExport = {
  title: 'Exportar planilha',
  kinds: {
    sales: 'Vendas',
    expenses: 'Despesas',
    refunds: 'Devoluções',
    withdrawals: 'Retiradas',
  },
  rows_one: '{{count}} linha · {{total}}',
  rows_other: '{{count, integer}} linhas · {{total}}',
  noRows: 'Nenhuma neste período',
  emptyNote: 'Não há o que exportar. Escolha outro período ou outra planilha.',
  note: 'O arquivo abre no Excel, **sem senha**. As devoluções não se repetem nas despesas.',
  share: 'Enviar CSV',
  saved: 'Planilha salva',
  failure: {
    title: 'Não foi possível exportar',
    message: 'Veja se há espaço livre no celular e tente de novo.',
  },
};
