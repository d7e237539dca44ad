import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getYear, listYearMonths, type Month } from '../../domain/dates';
import { capitalizeText } from '../../i18n/formatters';
import { useDateFormat } from '../../i18n/useDateFormat';
import { RADII } from '../../theme/spacing';
import { createStyles } from '../../theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { YearStepper } from '../ui/YearStepper';
import { Sheet } from './Sheet';

export interface MonthChoiceProps {
  month: Month;
  firstMonth: Month;
  lastMonth: Month;
  onChange(month: Month): void;
}

export function MonthSheet({
  month,
  firstMonth,
  lastMonth,
  onChange,
  onClose,
}: MonthChoiceProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const styles = useStyles();
  const [year, setYear] = useState(getYear(month));

  function selectMonth(option: Month): void {
    onChange(option);
    onClose();
  }

  return (
    <Sheet title={t('common.chooseMonth')} onClose={onClose}>
      <YearStepper
        variant="inset"
        year={year}
        firstYear={getYear(firstMonth)}
        lastYear={getYear(lastMonth)}
        onChange={setYear}
      />
      <View style={styles.grid}>
        {listYearMonths(year).map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatDate(option, 'monthYear')}
            aria-checked={option === month}
            disabled={option < firstMonth || option > lastMonth}
            onPress={() => selectMonth(option)}
            style={[styles.cell, option === month && styles.selectedCell]}
          >
            <Text variant="label" color={option === month ? 'onPrimary' : 'text'}>
              {capitalizeText(formatDate(option, 'month'))}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: hasLargeText ? '50%' : '33.3%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
