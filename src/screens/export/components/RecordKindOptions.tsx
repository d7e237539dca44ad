import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../../components/forms/OptionCard';
import type { IconName } from '../../../components/ui/Icon';
import { RECORD_KINDS, type RecordKind } from '../../../domain/storedData';
import type { RecordLists, Totals } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';

const KIND_DETAILS: Record<RecordKind, { icon: IconName; totalField: keyof Totals }> = {
  sales: { icon: 'tag-outline', totalField: 'grossValue' },
  expenses: { icon: 'receipt-text-outline', totalField: 'otherExpenses' },
  refunds: { icon: 'arrow-u-left-top', totalField: 'refunds' },
  withdrawals: { icon: 'arrow-top-right', totalField: 'withdrawals' },
};

interface RecordKindOptionsProps {
  records: RecordLists;
  totals: Totals;
  selectedKind: RecordKind;
  onSelect(kind: RecordKind): void;
}

export function RecordKindOptions({
  records,
  totals,
  selectedKind,
  onSelect,
}: RecordKindOptionsProps): ReactNode {
  const { t } = useTranslation();
  return RECORD_KINDS.map(kind => {
    const { icon, totalField } = KIND_DETAILS[kind];
    const count = records[kind].length;
    return (
      <OptionCard
        key={kind}
        icon={icon}
        title={t(`csvExport.kinds.${kind}`)}
        description={
          count === 0
            ? t('csvExport.noRows')
            : t('csvExport.rows', { count, total: formatMoney(totals[totalField]) })
        }
        isSelected={kind === selectedKind}
        onPress={() => onSelect(kind)}
      />
    );
  });
}
