import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { useAppSelector } from '../../../state/hooks';
import { selectRecentProducts } from '../../../state/selectors/sales';
import { ProductSuggestions } from '../../sales/components/ProductSuggestions';
import type { RecordFormProps } from '../hooks/useRecordForm';

/** Keeps a repeat sale at three taps from the tabs whose "+" opens another kind of record. */
export function RepeatSaleShortcut({ onSwitch }: Pick<RecordFormProps, 'onSwitch'>): ReactNode {
  const { t } = useTranslation();
  const hasProducts = useAppSelector(state => selectRecentProducts(state).length > 0);
  if (!hasProducts) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('records.repeatSale')} />
      <ProductSuggestions query="" onSelect={product => onSwitch({ kind: 'sales', product })} />
    </>
  );
}
