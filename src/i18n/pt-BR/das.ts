export const das = {
  title: 'Guia do DAS',
  name: 'DAS de {{month}}',
  dueOn: 'vence em {{date}}',
  wasDueOn: 'venceu em {{date}}',
  deadline: 'vencimento {{date}}',
  paidOn: 'pago em {{date}}',
  estimated: 'estimado',
  status: {
    paid: 'Pago',
    outstanding: 'Em aberto',
    overdue: 'Atrasado',
    beforeOpening: 'Antes da abertura',
  },
  summary_zero: '0 pagos · {{outstandingCount}} em aberto',
  summary_one: '1 pago · {{outstandingCount}} em aberto',
  summary_other: '{{count}} pagos · {{outstandingCount}} em aberto',
  totals: {
    paid: 'Pago pelos meses de {{year}}',
    outstanding: 'A pagar, sem multa e juros',
  },
  next: {
    overdue_one: 'Atrasado',
    overdue_other: '{{count}} atrasados',
    remaining_one: 'Amanhã',
    remaining_other: 'Em {{count}} dias',
  },
  notice: {
    due_zero: '{{month}} vence hoje',
    due_one: '{{month}} vence amanhã',
    due_other: '{{month}} vence em {{count}} dias',
    overdue_one: '{{month}} venceu ontem',
    overdue_other: '{{month}} venceu há {{count, integer}} dias',
    severalOverdue: '{{overdueCount}} meses atrasados',
    mark: 'Já pagou? Toque para marcar.',
    markOldest: 'O mais antigo é {{month}}. Já pagou? Toque para marcar.',
  },
  amount: {
    label: 'Valor mensal',
    estimatedLabel: 'Valor estimado',
    title: 'Valor do DAS em {{year}}',
    explanation:
      'O DAS é 5% do salário mínimo, mais os impostos fixos da sua atividade. Se a sua guia mostra outro valor, use o dela.',
    hint: 'Os pagamentos já registrados com valor não mudam.',
    confirm: 'Confirmar valor',
    useSuggested: 'Voltar ao sugerido: {{amount}}',
    saved: 'Valor do DAS salvo',
  },
  amountNotice: {
    estimated: {
      title: 'O valor de {{year}} é uma estimativa',
      message: 'Depende do novo salário mínimo. Veja na sua guia e toque para confirmar.',
    },
    unknown: {
      title: 'Não temos o valor de {{year}}',
      message: 'Veja em uma guia daquele ano e toque para informar.',
    },
  },
  payment: {
    amount: 'Valor pago',
    date: 'Data do pagamento',
    expense: 'Despesa em Taxas',
    notRecorded: 'Sem registro',
    overdueHint: 'Com atraso há multa e juros. Use o total da guia.',
    estimateHint: 'Valor estimado. Confira na sua guia.',
    recordExpense: 'Lançar como despesa',
    expenseHint: 'A despesa entra em Taxas, na data do pagamento.',
    scheduledHint: 'Pagamento agendado: a despesa fica com a data de hoje.',
    markPaid: 'Marcar como pago',
    saved: 'DAS marcado como pago',
    unmark: 'Desmarcar pagamento',
    unmarked: 'Pagamento desmarcado',
  },
  expenseRemoval_one: 'A despesa de {{amount}} também será apagada.',
  expenseRemoval_other:
    'As {{count}} despesas lançadas, que somam {{amount}}, também serão apagadas.',
  reset: {
    action: 'Reiniciar ano',
    title: 'Reiniciar {{year}}?',
    payments_one: 'O pagamento marcado será apagado. Meses já vencidos aparecem como atrasados.',
    payments_other:
      'Os {{count}} pagamentos marcados serão apagados. Meses já vencidos aparecem como atrasados.',
    done: 'Pagamentos de {{year}} apagados',
    nothingPaid: 'Nenhum pagamento marcado em {{year}}',
  },
  help: {
    whereToPay: 'Onde pagar',
    official: {
      title: 'No PGMEI ou no app MEI',
      detail:
        'Emita a guia de graça no PGMEI, no site do Simples Nacional, ou no app MEI da Receita Federal.',
    },
    unofficial: {
      title: 'O Sobra não é um app oficial',
      detail: 'Ele não emite guia, não recebe pagamento e não calcula multa nem juros.',
    },
    remindersAndBackup: 'Lembretes e backup',
  },
};
