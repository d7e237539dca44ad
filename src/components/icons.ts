import type { Activity, ExpenseCategory, Mode } from '../domain/records';
import type { IconName } from './ui/Icon';

export const MODE_ICONS: Record<Mode, IconName> = {
  MEI: 'storefront-outline',
  CPF: 'account-outline',
};

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  resale: 'package-variant-closed',
  manufacturing: 'content-cut',
  service: 'briefcase-outline',
};

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  shipping: 'truck-outline',
  packaging: 'package-variant',
  fees: 'percent-outline',
  refunds: 'arrow-u-left-top',
  logistics: 'moped-outline',
  other: 'dots-horizontal',
};
