import type { Translations } from '../pt-BR';

export const pricing: Translations['pricing'] = {
  title: 'Price calculator',
  subtitle: 'What to charge to keep what you want',
  unitCost: 'Product cost',
  margin: 'Target margin (%)',
  enterCost: 'Start with the cost',
  checkMargin: 'Check the margin',
  marginExplanation:
    'Margin is the share of the price that you keep: at 30%, R$\u00A030 of every R$\u00A0100 sold.',
  priceByChannel: 'Price on each channel',
  editFees: 'Edit fees',
  unpriced: {
    missingFee: 'Enter the fee',
    marginTooHigh: 'Impossible',
    priceTooHigh: 'Price too high',
  },
  marginTooHighNote:
    'When the fee and the margin add up to 100% or more, no price covers the cost. **Try a lower margin.**',
  breakEven: 'Below this, you lose money',
  channelFee: 'Channel fee',
  recordSale: 'Record a sale at this price',
};
