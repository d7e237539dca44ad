import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { getYear } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { capitalizeText, formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';
import { useDasText } from '../hooks/useDasText';
import { DasStatusBadge } from './DasStatusBadge';

export function DasMonthRow({ row, onPress }: { row: DasRow; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatDay, describeDueDate } = useDasText(getYear(row.month));
  const styles = useStyles();
  const monthName = capitalizeText(formatMonth(row));

  if (row.status === 'beforeOpening') {
    return (
      <View accessible style={styles.row}>
        <SplitRow>
          <Text variant="label" color="tertiary">
            {monthName}
          </Text>
          <DasStatusBadge row={row} />
        </SplitRow>
      </View>
    );
  }

  const amountText = row.amount === null ? null : formatMoney(row.amount);
  const details = [
    capitalizeText(describeDueDate(row)),
    row.paidOn && t('das.paidOn', { date: formatDay(row.paidOn) }),
    row.isEstimate && t('das.estimated'),
  ].filter(Boolean);
  const labelParts = [monthName, amountText, t(`das.status.${row.status}`), ...details];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.columns}>
        <View style={styles.monthAndAmount}>
          <SplitRow>
            <Text variant="label">{monthName}</Text>
            <Text weight="medium" isTabular>
              {amountText}
            </Text>
          </SplitRow>
        </View>
        <View style={styles.status}>
          <DasStatusBadge row={row} />
        </View>
      </View>
      <Text variant="caption" color="tertiary">
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  monthAndAmount: { flexGrow: 1, maxWidth: '100%', flexBasis: 140 * fontScale },
  // The width of the longest status, so that the amounts line up.
  status: { minWidth: 100 * fontScale, alignItems: 'flex-end', marginLeft: 'auto' },
}));
