export const limits = {
  percentUsed: '{{percent, integer}}% usado',
  ofLimit: 'de {{amount}}',
  edit: 'Alterar limite',
  saved: 'Limite salvo',
  useLegalLimit: 'Usar o valor da lei: {{amount}}',
  setByLaw: 'Valor da lei',
  setByOwner: 'Alterado por você',
  missingProfile: {
    title: {
      MEI: 'Complete seu cadastro de MEI',
      CPF: 'Informe seu CPF',
    },
    message: {
      MEI: 'Informe o CNPJ e a data de abertura para acompanhar o limite anual e o DAS.',
      CPF: 'Ele aparece no seu livro-caixa e fica só neste celular.',
    },
  },
  ceiling: {
    title: 'Limite do MEI',
    cardTitle: 'Limite do MEI em {{year}}',
    revenue: 'Faturamento do ano',
    remainingAmount: 'Restam **{{amount}}**.',
    exceeded: 'O faturamento passou do limite em **{{amount}}**.',
    endedWithin:
      'Pelo que está registrado, o ano fechou dentro do limite, com folga de **{{amount}}**.',
    beforeOpening: 'Inclui {{amount}} de antes da abertura do MEI.',
    edited: 'Limite alterado por você. O da lei é {{amount}}.',
    prorated_one: 'Limite proporcional a 1 mês, pois o MEI abriu em {{month}}.',
    prorated_other: 'Limite proporcional a {{count}} meses, pois o MEI abriu em {{month}}.',
    remaining: 'Restam',
    remainingCaption: 'até 31 de dezembro',
    allowance: 'Por mês',
    allowanceCaption: 'é o que dá para vender',
  },
  projection: {
    within: 'Neste ritmo, o ano fecha perto de {{amount}}, dentro do limite.',
    above: 'Neste ritmo, o ano fecha perto de {{amount}}, **acima do limite**.',
    pending: 'A previsão do ano aparece depois de 60 dias de vendas, sem meses em branco.',
  },
  outcomes: {
    exitNextYear: 'Você paga imposto sobre o excesso e sai do MEI em janeiro de {{nextYear}}.',
    taxOnly:
      'Você paga imposto sobre o excesso e, pela regra de {{year}}, continua MEI em {{nextYear}}.',
    retroactiveExit:
      'A saída do MEI é retroativa: todo o faturamento de {{year}} paga imposto de microempresa. Procure um contador.',
    withinLaw: 'Esse limite foi definido por você: o da lei ainda não foi ultrapassado.',
    uncertain:
      'O resultado depende de como contam as vendas de antes da abertura. Confirme com um contador.',
  },
  excess: {
    title: 'E se passar do limite?',
    range: {
      upTo20: 'Até 20% acima',
      over20: 'Mais de 20%',
    },
    amount: {
      upTo20: 'até {{amount}}',
      over20: 'acima de {{amount}}',
    },
  },
  chart: {
    title: 'Faturamento acumulado',
    limit: 'Limite {{amount}}',
    total: 'Total até {{month}}',
    projectedTotal: 'Previsão até {{month}}',
    monthRevenue: 'Só em {{month}}',
  },
  prior: {
    title: 'Meses anteriores',
    subtitle: 'O que você vendeu antes do Sobra',
    emptyMonths_one: '1 mês de {{year}} em branco',
    emptyMonths_other: '{{count}} meses de {{year}} em branco',
    fillIn: 'Preencher',
    invitation: 'Informe o total de cada mês para o limite e a declaração ficarem completos.',
    explanation:
      'Informe o **total vendido** em cada mês, sem tirar taxas. Ele conta no limite e na declaração, não no lucro nem no caixa.',
    category: 'Como foram essas vendas?',
    categoryHint: 'Se um mês foi diferente, toque em Dividir.',
    invoice: 'Nota fiscal',
    invoiceStatuses: {
      withoutInvoice: 'Sem nota',
      withInvoice: 'Com nota',
    },
    parts: {
      withoutInvoice: '{{activity}} sem nota',
      withInvoice: '{{activity}} com nota',
    },
    split: 'Dividir',
    splitMonth: 'Dividir {{month}}',
    hasSales: 'Só o que faltar, além dos {{amount}} registrados.',
    noSales: 'Não vendi nos meses em branco',
    currentMonth:
      'O mês de {{month}} entra aqui quando terminar. Se faltar alguma venda dele, registre-a agora ou volte depois para informar o total.',
    total: 'Total informado',
    save: 'Salvar totais',
    saved: 'Totais salvos',
  },
  question: {
    title: {
      increase: 'O total de {{month}} já inclui esta venda?',
      decrease: 'Esta venda foi descontada do total de {{month}}?',
    },
    message: {
      increase:
        'Esse mês tem um total informado de {{total}}. Se a venda já está nele, tiramos {{amount}} do total para não contar duas vezes.',
      decrease:
        'Esse mês tem um total informado de {{total}}. Se a venda foi descontada dele, devolvemos {{amount}} ao total e o faturamento do mês não muda.',
    },
    yes: {
      increase: 'Sim, já inclui',
      decrease: 'Sim, devolver ao total',
    },
    no: {
      increase: 'Não, somar ao mês',
      decrease: 'Não, manter o total',
    },
  },
  income: {
    title: 'Limite e imposto',
    cardTitle: 'Seu limite em {{month}}',
    monthIncome: 'Renda do mês',
    remainingAmount: 'Folga de **{{amount}}** no seu limite.',
    exceeded: 'Você passou do seu limite em **{{amount}}**.',
    taxEstimate: 'Carnê-Leão estimado: **{{amount}}**.',
    noTax: 'Sem Carnê-Leão, pela estimativa.',
    legalExemption: 'A lei isenta até {{amount}}.',
    useAmount: 'Usar este valor',
    exemption: 'Isenção da lei',
    useAsLimit: 'Usar como meu limite',
    limitHint: 'Serve só para os avisos. O imposto segue a tabela da lei.',
  },
  tax: {
    title: 'Carnê-Leão',
    estimate: 'Estimativa',
    due: 'DARF de **{{amount}}**, código 0190, com vencimento em **{{date}}**.',
    carriesForward:
      'Abaixo de {{minimum}} não há DARF: o valor de **{{amount}}** passa para o mês seguinte.',
    includesCarried: 'Inclui {{carriedAmount}} de meses anteriores.',
    steps: {
      income: 'Vendas menos devoluções',
      companyIncome: 'Recebido de empresas',
      discount: 'Desconto simplificado',
      base: 'Base de cálculo',
      rate: '{{rate}}% da base',
      deduction: 'Parcela a deduzir',
      reduction: 'Redução da lei',
      tax: 'Imposto do mês',
    },
    disclaimer:
      'Vale só para o que você recebe de pessoas físicas. É uma estimativa: deduções do livro-caixa podem baixar o valor, e outras rendas podem aumentar. Emita o DARF no Carnê-Leão da Receita Federal.',
    unavailable: 'O Sobra não tem a tabela do imposto deste mês, por isso não faz a estimativa.',
  },
  darf: {
    title: 'Carnê-Leão de {{month}}',
    amount: 'Cerca de {{amount}}',
    deadline: 'até {{date}}',
  },
  months: {
    title: 'Meses de {{year}}',
    tax: 'Imposto {{amount}}',
    noTax: 'Sem Carnê-Leão',
  },
  settings: {
    title: 'Limites',
    ceilingSection: 'Limite anual do MEI',
    incomeSection: 'Trabalho por conta própria (CPF)',
    explanation:
      'Avisamos quando você chegar a 80% e a 100%. Alterar um limite aqui não muda o que a lei cobra.',
  },
};
