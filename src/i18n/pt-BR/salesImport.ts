export const salesImport = {
  title: 'Importar vendas',
  chooseFile: 'Escolher arquivo',
  chooseOtherFile: 'Escolher outro arquivo',
  nothingSaved: 'Nada foi salvo ainda',
  nothingChanged: 'Nada mudou nos seus dados',
  reading: 'Lendo o arquivo',
  saving: 'Salvando as vendas',
  row: 'Linha {{rowNumber}}',
  order: 'Pedido {{id}}',
  unnamedSale: 'Venda',
  start: {
    title: 'Traga o mês de uma vez',
    message: 'Você confere tudo antes de salvar, e nenhuma venda entra duas vezes.',
    sources: 'Onde baixar o arquivo',
    lastImport: 'Última importação',
    privacy:
      'O arquivo não sai deste celular. Nome, documento e endereço dos compradores não são guardados.',
  },
  guides: {
    mercadoLivre: {
      title: 'Mercado Livre',
      subtitle: 'Excel de vendas',
      steps: {
        '1': 'Entre no Mercado Livre pelo navegador e abra **Vendas**.',
        '2': 'Escolha o período e **baixe o Excel de vendas**. Inclua o mês anterior para trazer as devoluções.',
        '3': 'Volte aqui e escolha o arquivo, do jeito que ele veio.',
      },
    },
    shopee: {
      title: 'Shopee',
      subtitle: 'Exportação de pedidos',
      steps: {
        '1': 'Entre na **Central do Vendedor** pelo navegador e abra **Meus Pedidos**.',
        '2': 'Na aba **Todos**, toque em **Exportar**, escolha o período e baixe o arquivo.',
        '3': 'Volte aqui e escolha o arquivo, do jeito que ele veio.',
      },
    },
    cardTerminal: {
      title: 'Maquininha',
      subtitle: 'Stone, PagBank, InfinitePay e outras',
      steps: {
        '1': 'No site ou app da maquininha, abra o **relatório de vendas**. O extrato da conta não serve.',
        '2': 'Escolha o período e exporte em **CSV** ou **Excel**.',
        '3': 'Volte aqui e escolha o arquivo. Vendas negadas e canceladas ficam de fora.',
      },
    },
    spreadsheet: {
      title: 'Sua planilha',
      subtitle: 'Excel ou CSV com data e valor',
      steps: {
        '1': 'Use uma linha por venda, com as colunas **Data** e **Valor**.',
        '2': 'Se quiser, inclua **Descrição**, **Quantidade**, **Custo**, **Taxa** e **Frete**.',
        '3': 'Salve em **.xlsx** ou **.csv**. Se as colunas tiverem outros nomes, você indica qual é qual.',
      },
    },
  },
  sources: {
    mercadoLivre: 'Vendas do Mercado Livre',
    shopee: 'Pedidos da Shopee',
    cardTerminal: 'Vendas da maquininha',
    sobra: 'Vendas exportadas do Sobra',
    spreadsheet: 'Sua planilha de vendas',
  },
  errors: {
    empty: {
      title: 'O arquivo está vazio',
      message: 'Não há nenhuma venda nele. Confira o período e baixe de novo.',
    },
    fileTooLarge: {
      title: 'O arquivo passa de 20 MB',
      message: 'Baixe um período menor e importe em partes.',
    },
    contentTooLarge: {
      title: 'A planilha é grande demais',
      message: 'Depois de aberta, ela passa de 100 MB. Baixe um período menor e importe em partes.',
    },
    tooManyRows: {
      title: 'O arquivo passa de 50.000 linhas',
      message: 'Baixe um período menor e importe em partes.',
    },
    pdf: {
      title: 'Este arquivo é um PDF',
      message: 'O Sobra só lê planilhas. Baixe o mesmo relatório em Excel (.xlsx) ou CSV.',
    },
    legacyExcel: {
      title: 'Este é um Excel antigo (.xls)',
      message: 'Abra no Excel ou no Google Planilhas e salve como .xlsx ou .csv.',
    },
    passwordProtected: {
      title: 'A planilha tem senha',
      message: 'Abra no Excel, salve uma cópia sem senha e escolha essa cópia.',
    },
    unsupported: {
      title: 'Não dá para ler este tipo de arquivo',
      message:
        'Escolha uma planilha .xlsx ou .csv. Se ela veio dentro de um .zip, extraia primeiro.',
    },
    damaged: {
      title: 'O arquivo está danificado',
      message: 'O download pode ter parado no meio. Baixe de novo e tente outra vez.',
    },
    unreadable: {
      title: 'Não foi possível abrir o arquivo',
      message: 'Se ele está na nuvem, salve no celular e tente outra vez.',
    },
    unbalancedQuotes: {
      title: 'Há aspas fora do lugar',
      message: 'Corrija as aspas da linha {{rowNumber}} ou salve a planilha como .xlsx.',
    },
    incompleteExport: {
      title: 'Faltam colunas no relatório',
      message:
        'Sem a situação, as taxas e o total de cada pedido, as contas sairiam erradas. Baixe de novo e importe sem editar.',
    },
    missingDateColumn: {
      title: 'Falta a coluna da data',
      message: 'Cada venda precisa de uma data, e nenhuma coluna tem um nome como “Data”.',
    },
    missingAmountColumn: {
      title: 'Falta a coluna do valor',
      message: 'Cada venda precisa de um valor, e nenhuma coluna tem um nome como “Valor”.',
    },
  },
  questions: {
    sheet: {
      title: 'Qual aba tem as vendas?',
      message: 'Entra uma aba por vez. Para trazer outra, escolha o mesmo arquivo depois.',
      option: 'Importar esta aba',
    },
    grossColumn: {
      title: 'Qual coluna tem o valor da venda?',
      message: 'É o total que o cliente pagou, antes de tirar taxas e custos.',
      option: 'Usar esta coluna',
    },
    dateOrder: {
      title: 'Que dia é {{cellText}}?',
      message:
        'Está assim na linha {{rowNumber}}. Sua resposta vale para toda a coluna “{{columnName}}”.',
      dayFirst: 'Dia primeiro, como no Brasil',
      monthFirst: 'Mês primeiro, como nos EUA',
    },
    separator: {
      title: 'Quanto é {{cellText}}?',
      message:
        'Está assim na linha {{rowNumber}}. Sua resposta vale para toda a coluna “{{columnName}}”.',
      thousands: 'O sinal separa os milhares',
      decimal: 'O sinal separa os centavos',
    },
    amountBasis: {
      title: '“{{columnName}}” é o total ou por unidade?',
      message: 'A linha {{rowNumber}} tem mais de uma unidade e mostra {{cellText}}.',
    },
    extraCharge: {
      title: 'Falta tirar “{{columnName}}” do valor da venda?',
      message: 'A linha {{rowNumber}} mostra {{cellText}} nessa coluna.',
    },
    netAmount: {
      title: 'O que é “{{columnName}}” na sua planilha?',
      message:
        'A linha {{rowNumber}} mostra {{cellText}}, e as outras colunas não explicam esse valor.',
    },
  },
  choices: {
    total: {
      title: 'Total da linha',
      description: 'Já soma todas as unidades',
    },
    unit: {
      title: 'Por unidade',
      description: 'O Sobra multiplica pela quantidade',
    },
    deduct: {
      title: 'Sim, tirar',
      description: 'Entra junto com as taxas',
    },
    ignore: {
      title: 'Não tirar',
      description: 'Já foi tirado, ou não sou eu que pago',
    },
    payout: {
      title: 'O que eu recebi',
      description: 'A venda menos as taxas e o frete',
    },
    profit: {
      title: 'O meu lucro',
      description: 'Já tira também o custo do produto',
    },
  },
  mapping: {
    title: 'Colunas do arquivo',
    subtitle: 'Diga onde está cada informação',
    open: 'Indicar as colunas',
    adjust: 'Ajustar colunas',
    adjustDetail: 'Veja de onde vem cada valor',
    unused: {
      title: 'Fora da conta: {{names}}',
      message: 'Se for quantidade, custo ou valor da venda, toque para indicar.',
    },
    required: 'Obrigatórias',
    optional: 'Opcionais',
    column: 'Coluna “{{name}}”',
    noColumn: 'Nenhuma coluna',
    apply: 'Usar estas colunas',
  },
  fields: {
    date: 'Data da venda',
    gross: 'Valor da venda',
    description: 'Descrição',
    quantity: 'Quantidade',
    cost: 'Custo',
    fee: 'Taxa',
    shipping: 'Frete',
    packaging: 'Embalagem',
    net: 'Valor líquido recebido',
    status: 'Situação',
    orderId: 'Número do pedido',
    channel: 'Canal',
    activity: 'Atividade',
    invoice: 'Nota fiscal',
    payer: 'Tipo de pagador',
  },
  review: {
    title: 'Conferir importação',
    period: '{{first}} a {{last}}',
    newRevenue: 'Vendas novas',
    newCharges: 'Taxas e frete',
    nothingNew: 'Este arquivo não tem nada novo para importar.',
    defaults: 'Que tipo de venda é?',
    import_one: 'Importar {{count}} venda',
    import_other: 'Importar {{count, integer}} vendas',
    saveChanges: 'Salvar as mudanças',
  },
  categories: {
    new: {
      title: 'Vendas novas',
      count_one: '{{count}} venda nova',
      count_other: '{{count, integer}} vendas novas',
      effect: 'Tudo pronto para importar',
    },
    changed: {
      title: 'Vendas que mudaram',
      count_one: '{{count}} venda mudou',
      count_other: '{{count, integer}} vendas mudaram',
      effect: 'O que você editou fica como está',
    },
    present: {
      title: 'Já estavam no app',
      count_one: '{{count}} já estava no app',
      count_other: '{{count, integer}} já estavam no app',
      effect: 'Nada entra duas vezes',
    },
    refunded: {
      title: 'Canceladas e devolvidas',
      count_one: '{{count}} cancelada ou devolvida',
      count_other: '{{count, integer}} canceladas ou devolvidas',
      effect: 'Fora do faturamento',
    },
    skipped: {
      title: 'Ignoradas',
      count_one: '{{count}} ignorada',
      count_other: '{{count, integer}} ignoradas',
      effect: 'Sem nada para registrar',
    },
    needsReview: {
      title: 'Para você conferir',
      count_one: '{{count}} para você conferir',
      count_other: '{{count, integer}} para você conferir',
      effect: 'Só entra o que você abrir e salvar',
    },
    problems: {
      title: 'Linhas com problema',
      count_one: '{{count}} linha com problema',
      count_other: '{{count, integer}} linhas com problema',
      effect: 'Corrija e importe de novo',
    },
  },
  allChecked: {
    title: 'Tudo conferido',
    message: 'Não falta nenhuma venda nesta lista.',
  },
  notes: {
    cancelled: 'Cancelada',
    returned: 'Devolvida',
    withLoss: '{{label}}, com prejuízo de {{amount}}',
    withPayout: '{{label}}, e você ficou com {{amount}}',
    addsCancellation: 'Entra o cancelamento',
    addsReturn: 'Entra a devolução',
    addsItems: 'Entram os itens que faltavam',
    updates: 'Mudou: {{fields}}',
  },
  updatedFields: {
    grossValue: 'valor',
    feeValue: 'taxa',
    shipping: 'frete',
    quantity: 'quantidade',
    unitCost: 'custo',
    date: 'data',
    hasInvoice: 'nota fiscal',
  },
  reasons: {
    unpaid: 'Não foi paga',
    expense: 'É uma saída, não uma venda',
    summaryRow: 'Parece um total ou saldo, não uma venda',
    cancelledWithoutAmounts: 'Cancelada ou devolvida, sem valores',
    mercadoLivreOrder: 'Entra pelo arquivo do Mercado Livre',
    missingAmounts: 'O arquivo não traz os valores',
    missingItems: 'Faltam itens do pedido no arquivo',
    noPayout: 'Você não recebeu nada por ela',
    partialRefund: 'Reembolso parcial: registre a devolução na venda',
    unknownStatus: 'O arquivo diz “{{status}}”',
  },
  problems: {
    missingDate: 'Está sem a data da venda',
    invalidDate: '“{{cellText}}” não é uma data com dia, mês e ano válidos',
    futureDate: 'A data está no futuro',
    missingAmount: 'Está sem o valor da venda',
    invalidAmount: '“{{cellText}}” não é um valor',
    amountOutOfRange: 'O valor é zero, negativo ou alto demais',
    invalidQuantity: '“{{cellText}}” não é uma quantidade inteira de 1 a 99.999',
    invalidOrderId: 'Está sem o número do pedido',
    extraCells: 'Tem mais colunas que o cabeçalho',
  },
  priorRevenue: {
    months: '{{monthCount}} meses',
    total: {
      title: 'Substituir o total de {{period}}?',
      message:
        'Esse período tem um total informado de {{priorTotal}}, e o arquivo traz {{importedTotal}}. Se o total já inclui essas vendas, substitua para não contar duas vezes.',
      yes: 'Substituir pelas vendas',
      no: 'Somar os dois',
    },
    remainder: {
      title: 'Manter a diferença de {{remainder}}?',
      message:
        'O arquivo cobre só parte do que você informou. Se o resto veio de outras vendas, ele precisa continuar contando no seu limite.',
      yes: 'Manter a diferença',
      no: 'Usar só o arquivo',
    },
  },
  costs: {
    title: 'Custo dos produtos',
    question: 'Quanto você pagou por estes produtos?',
    reviewNote:
      'O Sobra lembra na próxima vez. Se deixar para depois, o dinheiro da venda fica reservado.',
    note: 'Vale para as vendas que estão sem custo e para as próximas importações.',
    enter: 'Informar',
    saleCount_one: '{{count}} venda',
    saleCount_other: '{{count, integer}} vendas',
    lastCost: 'último custo',
    unnamed_one: '{{count}} venda sem produto',
    unnamed_other: '{{count, integer}} vendas sem produto',
    unnamedHint: 'Quanto do preço costuma ser custo? Se nada, use 0.',
    percent: 'Custo em %',
    search: 'Buscar produto',
    noMatches: 'Nenhum produto com esse nome',
    showMore_one: 'Mostrar mais (falta {{count}})',
    showMore_other: 'Mostrar mais (faltam {{count, integer}})',
    save: 'Salvar custos',
    saved_one: 'Custo salvo em {{count}} venda',
    saved_other: 'Custo salvo em {{count, integer}} vendas',
    complete: {
      title: 'Todas as vendas têm custo',
      message: 'O lucro e o valor livre para retirar deixaram de ser provisórios.',
    },
  },
  done: {
    imported_one: '{{count}} venda importada',
    imported_other: '{{count, integer}} vendas importadas',
    updated: 'Vendas atualizadas',
    message: 'O lucro, o caixa e o limite já estão em dia.',
    refunds_one: 'Mais {{count}} venda entrou como cancelada ou devolvida.',
    refunds_other: 'Mais {{count, integer}} vendas entraram como canceladas ou devolvidas.',
    pending_one: '**{{count}} linha ficou de fora.** Toque para conferir.',
    pending_other: '**{{count, integer}} linhas ficaram de fora.** Toque para conferir.',
    viewSales: 'Ver vendas',
    importAnother: 'Importar outro arquivo',
  },
  undo: {
    action: 'Desfazer importação',
    title: 'Desfazer a última importação?',
    message:
      'As vendas que ela trouxe serão apagadas com suas devoluções, mesmo as que você editou. O que ela alterou ou substituiu volta a ser como era.',
    confirm: 'Desfazer',
    done: 'Importação desfeita',
  },
};
