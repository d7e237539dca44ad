export const pricing = {
  title: 'Calcular preço',
  subtitle: 'Quanto cobrar para ter lucro',
  unitCost: 'Custo do produto',
  margin: 'Sua margem (%)',
  enterCost: 'Comece pelo custo',
  checkMargin: 'Confira a margem',
  marginExplanation:
    'Margem é a parte do preço que fica para você: com 30%, sobram R$\u00A030 de cada R$\u00A0100 vendidos.',
  priceByChannel: 'Preço em cada canal',
  editFees: 'Editar taxas',
  unpriced: {
    missingFee: 'Informar taxa',
    marginTooHigh: 'Impossível',
    priceTooHigh: 'Preço alto demais',
  },
  marginTooHighNote:
    'Quando taxa e margem somam 100% ou mais, nenhum preço cobre o custo. **Tente uma margem menor.**',
  breakEven: 'Abaixo disto, você tem prejuízo',
  channelFee: 'Taxa do canal',
  recordSale: 'Registrar venda com este preço',
};
