import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { useField, type FormControl } from '../../../components/forms/useField';
import { MonthStepper } from '../../../components/ui/MonthStepper';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import type { Month } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { SPACING } from '../../../theme/spacing';
import { listAddedDasMonths, type ProfileFormValues } from '../profileForm';

const ANSWERS = ['upToDate', 'overdue'] as const;

/** Asks whether the DAS is up to date, when the form's opening date adds months that are already past due. */
export function DasHistoryField({
  control,
}: {
  control: FormControl<ProfileFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);
  const storedOpeningDate = useAppSelector(state => state.profile?.openingDate);
  const openingDate = useWatch({ control, name: 'openingDate' });
  const { value, onChange } = useField<ProfileFormValues, Month | null>({
    control,
    name: 'firstUnpaidDasMonth',
  });
  const months = useMemo(
    () => listAddedDasMonths(openingDate, storedOpeningDate, today),
    [openingDate, storedOpeningDate, today],
  );

  const firstMonth = months[0];
  const lastMonth = months.at(-1);
  if (!firstMonth || !lastMonth) {
    return null;
  }
  return (
    <View style={styles.field}>
      <Text variant="label">{t('profile.das.question')}</Text>
      <SegmentedControl
        label={t('profile.das.question')}
        options={ANSWERS.map(answer => ({
          value: answer,
          label: t(`profile.das.answers.${answer}`),
        }))}
        value={value === null ? 'upToDate' : 'overdue'}
        onChange={answer => onChange(answer === 'upToDate' ? null : (value ?? lastMonth))}
      />
      {value === null ? (
        <FieldMessage
          hint={t('profile.das.upToDateHint', { month: formatDate(lastMonth, 'monthYear') })}
        />
      ) : (
        <>
          <Text variant="note" color="secondary">
            {t('profile.das.firstUnpaidMonth')}
          </Text>
          <MonthStepper
            variant="inset"
            month={value < firstMonth ? firstMonth : value}
            firstMonth={firstMonth}
            lastMonth={lastMonth}
            onChange={onChange}
          />
          <FieldMessage hint={t('profile.das.overdueHint')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
