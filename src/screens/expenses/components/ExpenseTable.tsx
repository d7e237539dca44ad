import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CATEGORY_ICONS } from '../../../components/icons';
import { Divider } from '../../../components/lists/Divider';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { EXPENSE_PERIODS, type ExpenseTableRow } from '../../../domain/expenseTable';
import { formatDecimal } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { getFontStyle } from '../../../theme/typography';
import { computeTableLayout } from '../tableLayout';

/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

interface ExpenseTableProps {
  rows: readonly ExpenseTableRow[];
  onRowPress?(category: ExpenseTableRow['category']): void;
}

export function ExpenseTable({ rows, onRowPress }: ExpenseTableProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const width = useWindowDimensions().width - HORIZONTAL_PADDING;
  const { isStacked, fontSize, columnWidths } = computeTableLayout(
    rows,
    width,
    getFontStyle('body', fontScale).fontSize,
  );
  const lineStyle = isStacked ? styles.stackedLine : styles.line;

  function renderRow(row: ExpenseTableRow): ReactNode {
    const { category } = row;
    const name = category ? t(`expenses.categories.${category}`) : t('common.total');
    const content = (
      <View style={[lineStyle, styles.row]}>
        <View style={styles.name}>
          {category && <Icon name={CATEGORY_ICONS[category]} size={18} color="tertiary" />}
          <Text weight={category ? 'medium' : 'bold'}>{name}</Text>
        </View>
        <View style={styles.cells}>
          {EXPENSE_PERIODS.map((period, index) => (
            <Text
              key={period}
              aria-label={`${t(`common.periods.${period}`)} ${formatMoney(row[period])}`}
              isTabular
              align="right"
              weight={category ? 'regular' : 'bold'}
              color={row[period] === 0 ? 'tertiary' : 'text'}
              style={{ fontSize, width: columnWidths[index] }}
            >
              {formatDecimal(row[period])}
            </Text>
          ))}
        </View>
      </View>
    );
    return onRowPress ? (
      <Touchable onPress={() => onRowPress(category)}>{content}</Touchable>
    ) : (
      <View accessible role="group">
        {content}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={lineStyle}>
        <Text variant="caption" weight="semibold" color="tertiary">
          {t('expenses.tableUnit')}
        </Text>
        <View style={styles.cells}>
          {EXPENSE_PERIODS.map((period, index) => (
            <Text
              key={period}
              variant="compact"
              weight="semibold"
              color="tertiary"
              align="right"
              style={{ width: columnWidths[index] }}
            >
              {t(`common.periods.${period}`)}
            </Text>
          ))}
        </View>
      </View>
      {rows.map(row => (
        <Fragment key={row.category ?? 'total'}>
          <Divider />
          {renderRow(row)}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
  stackedLine: { gap: 2, paddingVertical: SPACING.sm },
  row: { minHeight: TOUCH_TARGET_SIZE },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cells: { flexDirection: 'row' },
});
