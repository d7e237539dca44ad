export const refunds = {
  title: 'Devoluções',
  subtitle: 'E cancelamentos',
  add: 'Registrar devolução',
  types: {
    return: 'Devolução',
    cancellation: 'Cancelamento',
  },
  summary: {
    refunded: 'Devolvido',
    count_one: '{{count}} vez em {{year}}',
    count_other: '{{count, integer}} vezes em {{year}}',
    recovered: 'De volta',
    recoveredCaption: 'Estoque e taxas',
  },
  empty: {
    title: 'Nenhuma devolução',
    message:
      'Devolveu dinheiro a um cliente? Registre aqui, com o comprovante, e o Sobra acerta seu lucro e seu faturamento.',
  },
  deleteMessage: 'A despesa de {{amount}} também será apagada.',
  deleteMessageWithFile: 'A despesa de {{amount}} e o arquivo {{name}} também serão apagados.',
  ofSale: 'Devoluções desta venda',
  picker: {
    title: 'Escolher venda',
    remaining: 'Restam {{amount}}',
    fullyRefunded: 'Já devolvida',
    selected: 'Venda escolhida',
    noSales: {
      title: 'Nenhuma venda registrada',
      message: 'Você pode salvar a devolução sem escolher uma venda.',
      action: 'Voltar à devolução',
    },
    noMatches: 'Tente outra palavra ou o número do pedido.',
  },
  form: {
    linkSale: 'Escolher a venda (opcional)',
    linkHint: 'Preenche o valor e acerta o lucro dela',
    changeSale: 'Trocar a venda: {{description}}',
    unlinkSale: 'Desvincular venda',
    type: 'Tipo de devolução',
    typeHint: {
      goods: {
        return: 'O cliente recebeu e pediu o dinheiro de volta.',
        cancellation: 'A venda foi desfeita antes da entrega.',
      },
      service: {
        return: 'Você fez o serviço e devolveu o dinheiro.',
        cancellation: 'O serviço foi cancelado antes de ser feito.',
      },
    },
    amount: 'Valor devolvido',
    reason: 'Motivo (opcional)',
    reasonPlaceholder: 'O que aconteceu?',
    reasons: {
      defective: 'Veio com defeito',
      changedMind: 'Cliente desistiu',
      wrongItem: 'Produto errado',
      notDelivered: 'Não foi entregue',
      notPerformed: 'Não pude atender',
      dissatisfied: 'Cliente não gostou',
      overcharged: 'Cobrei a mais',
    },
    classification: 'Como foi a venda?',
    classificationHint: 'Para descontar na linha certa dos relatórios.',
    recoveries: 'O que você recuperou?',
    recoveriesHint: 'Esses valores voltam para o seu lucro.',
    recoveredCost: 'Custo que voltou ao estoque',
    recoveredFees: 'Taxa, frete e embalagem',
    recoverAll: 'Tudo',
    recoveryLimit: 'Até {{amount}}',
    negativeRecovery: 'Valor negativo: um custo a mais desta devolução.',
    unknownCost:
      'Falta o custo desta venda. Quando você informar, uma devolução do valor total conta o produto como de volta ao estoque.',
    effect: 'Efeito no lucro',
    saleProfit: 'Lucro da venda fica em',
    provisionalSaleProfit: 'Lucro provisório fica em',
    errors: {
      aboveSale: 'Desta venda, dá para devolver até {{amount}}.',
      beforeSale: 'A data não pode ser anterior à da venda ({{date}}).',
      aboveRecoverable: 'Desta venda, dá para recuperar até {{amount}}.',
    },
  },
  attachment: {
    title: 'Comprovante',
    hint: 'PDF, XML, JPEG ou PNG de até 10 MB. Fica criptografado neste celular.',
    add: 'Anexar arquivo',
    replace: 'Trocar arquivo',
    remove: 'Remover arquivo',
    open: 'Abrir {{name}}',
    openHint: '{{type}} · Toque para abrir',
    share: 'Compartilhar arquivo',
  },
  problems: {
    tooLarge: {
      title: 'Arquivo grande demais',
      message: 'O limite é 10 MB. Escolha um menor, como um print do comprovante.',
    },
    empty: {
      title: 'Arquivo vazio',
      message: 'Baixe o comprovante de novo e tente outra vez.',
    },
    unsupportedType: {
      title: 'Tipo de arquivo não aceito',
      message: 'O conteúdo não é PDF, XML, JPEG nem PNG. Salve como PDF ou tire um print.',
    },
    heic: {
      title: 'Foto em formato HEIC',
      message: 'Nem todo aparelho abre esse formato. Tire um print da foto ou salve como JPEG.',
    },
    unreadable: {
      title: 'Não deu para ler o arquivo',
      message: 'Tente de novo ou escolha outro.',
    },
    pickerFailed: {
      title: 'Não deu para buscar o arquivo',
      message: 'Se ele está na nuvem, baixe para o celular e tente de novo.',
    },
    writeFailed: {
      title: 'Não deu para guardar o comprovante',
      message: 'A devolução não foi salva. Libere espaço ou remova o arquivo e salve de novo.',
    },
    missing: {
      title: 'Arquivo não encontrado',
      message: 'Ele não está mais no Sobra. Anexe o comprovante de novo.',
    },
    openFailed: {
      title: 'Não deu para abrir o arquivo',
      message: 'Tente de novo. Se continuar, anexe o comprovante outra vez.',
    },
    noViewer: {
      title: 'Nenhum app abre este arquivo',
      message: 'Você pode compartilhar {{name}} para abrir em outro app ou aparelho.',
    },
  },
};
