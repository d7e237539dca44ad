import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { IsoDate, Month } from '../domain/dates';
import type { ExpenseCategory } from '../domain/records';
import type { Product } from '../domain/repeatSale';
import type { SaleInput } from '../domain/sale';
import type { RecordKind } from '../domain/storedData';

export type TabRoutes = {
  Dashboard: undefined;
  Sales: { month: Month } | undefined;
  Expenses: { date: IsoDate } | undefined;
  Treasury: { month: Month } | undefined;
};

export interface RecordFormParams {
  kind: RecordKind;
  /** The record to edit. Without it, the form adds one. */
  recordId?: string;
  /** Initial values of a new sale. */
  saleDraft?: Partial<SaleInput>;
  /** What a new sale sells. Its total and fee follow the quantity. */
  product?: Product;
  /** The initial category of a new expense. */
  category?: ExpenseCategory;
  /** The sale to which a new refund is linked. */
  saleId?: string;
  /** Set by the sale picker when it returns to a refund form. */
  pickedSaleId?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RecordForm: RecordFormParams;
  ExpenseEntries: { category: ExpenseCategory | null; date: IsoDate };
  Refunds: undefined;
  SalePicker: { refundId?: string; saleId?: string };
  Reports: { year: number } | undefined;
  Import: undefined;
  MissingCosts: undefined;
  PriceCalculator: undefined;
  Insights: { month: Month };
  Export: { unit: 'month' | 'year'; month: Month } | undefined;
  Settings: undefined;
  Profile: undefined;
  Limits: undefined;
  Channels: undefined;
  ChannelForm: { channelId: string } | undefined;
  ChangePin: undefined;
  Backup: undefined;
  Restore: undefined;
  Erase: undefined;
  Guide: undefined;
  About: undefined;
  // MEI mode only.
  Ceiling: undefined;
  PriorRevenue: { year: number };
  DasGuide: { year: number } | undefined;
  // CPF mode only.
  IncomeLimit: { month: Month } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
