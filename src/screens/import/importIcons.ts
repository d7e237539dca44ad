import type { IconName } from '../../components/ui/Icon';
import type { ImportSource } from '../../domain/import/order';
import type { OrderCategory } from '../../domain/import/planImport';
import type { Tone } from '../../theme/colors';

export type ReviewCategory = OrderCategory | 'problems';

export const SOURCE_ICONS: Record<ImportSource, IconName> = {
  mercadoLivre: 'storefront-outline',
  shopee: 'shopping-outline',
  cardTerminal: 'credit-card-outline',
  sobra: 'file-table-outline',
  spreadsheet: 'file-table-outline',
};

export const REVIEW_CATEGORY_ICONS: Record<ReviewCategory, { icon: IconName; tone: Tone }> = {
  new: { icon: 'check', tone: 'green' },
  changed: { icon: 'update', tone: 'blue' },
  present: { icon: 'content-duplicate', tone: 'neutral' },
  refunded: { icon: 'close', tone: 'neutral' },
  skipped: { icon: 'minus', tone: 'neutral' },
  needsReview: { icon: 'eye-outline', tone: 'amber' },
  problems: { icon: 'alert-outline', tone: 'amber' },
};
