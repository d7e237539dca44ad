export const reports = {
  title: 'Relatórios',
  units: {
    month: 'Mensal',
    year: 'Anual',
  },
  preview: 'Prévia do relatório',
  share: 'Enviar PDF',
  print: 'Abrir PDF para imprimir',
  generating: 'Gerando o PDF…',
  saved: 'PDF salvo',
  missingTaxId: '**Informe seu {{name}}**',
  fillEmptyMonths_one: '**Preencher o mês em branco**',
  fillEmptyMonths_other: '**Preencher {{count}} meses em branco**',
  declaration: {
    title: 'Declaração de {{year}}',
    excess: 'Acima do limite',
    deadline: 'DASN-SIMEI · até {{date}}',
  },
  noViewer: {
    title: 'Nenhum app abre PDF neste celular',
    message: 'Envie ou salve o PDF para imprimir em outro aparelho.',
  },
  failure: {
    generate: 'Não foi possível gerar o PDF',
    save: 'Não foi possível salvar o PDF',
    share: 'Não foi possível enviar o PDF',
    print: 'Não foi possível abrir o PDF',
    message: 'Seus registros não mudaram. Veja se há espaço livre no celular e tente de novo.',
  },
};
