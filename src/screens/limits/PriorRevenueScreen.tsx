import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useSaveFeedback } from '../../components/hooks/useSaveFeedback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { getYear } from '../../domain/dates';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPriorRevenueMonths } from '../../state/selectors/priorRevenue';
import { selectProfile } from '../../state/selectors/profile';
import { selectCurrentMonth } from '../../state/selectors/session';
import { priorRevenueRemoved, priorRevenueSaved } from '../../state/slices/priorRevenue';
import { commitActions } from '../../state/thunks/commit';
import type { ScreenProps } from '../routes';
import { PriorMonthFields } from './components/PriorMonthFields';
import { PriorRevenueTotal } from './components/PriorRevenueTotal';
import { RevenueCategoryField } from './components/RevenueCategoryField';
import {
  buildPriorRevenue,
  buildPriorRevenueValues,
  isBlankMonth,
  listFormActivities,
  splitMonth,
  type MonthValues,
  type PriorRevenueFormValues,
} from './priorRevenueForm';

export function PriorRevenueScreen({ route, navigation }: ScreenProps<'PriorRevenue'>): ReactNode {
  const { year } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const months = useAppSelector(state => selectPriorRevenueMonths(state, year), shallowEqual);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const salesByMonth = useAppSelector(state => state.sales.byMonth);
  const priorRevenue = useAppSelector(state => state.priorRevenue);
  const activities = listFormActivities(useAppSelector(selectProfile).activities, priorRevenue);

  const { control, formState, getValues } = useForm({
    defaultValues: buildPriorRevenueValues(months, priorRevenue, activities),
  });
  const { fields, update } = useFieldArray({ control, name: 'months' });
  const { closeScreen } = useDiscardGuard(formState.isDirty);

  const isUnanswered = (values: MonthValues): boolean =>
    isBlankMonth(values) && !(values.month in salesByMonth);
  const hasUnansweredMonths = useWatch({
    control,
    compute: (values: PriorRevenueFormValues) => values.months.some(isUnanswered),
  });

  function setUnansweredMonthsToZero(): void {
    getValues('months').forEach((values, index) => {
      if (isUnanswered(values)) {
        update(index, { month: values.month, total: 0, parts: [] });
      }
    });
  }

  const [saveTotals, isSaving] = useAsyncAction(async () => {
    // The screen still takes taps during its closing animation.
    if (!navigation.isFocused()) {
      return;
    }
    const entries = buildPriorRevenue(getValues());
    const isStored = await dispatch(
      commitActions(priorRevenueRemoved(months), priorRevenueSaved(entries)),
    );
    reportSave(isStored, t('limits.prior.saved'));
    closeScreen();
  });

  const footer = (
    <>
      <PriorRevenueTotal control={control} />
      <Button label={t('limits.prior.save')} isLoading={isSaving} onPress={saveTotals} />
    </>
  );

  return (
    <StackScreen title={t('limits.prior.title')} subtitle={String(year)}>
      <ScrollBody footer={footer}>
        <Notice tone="indigo" message={t('limits.prior.explanation')} />
        <Card>
          <Text role="heading" variant="heading">
            {t('limits.prior.category')}
          </Text>
          <RevenueCategoryField control={control} activities={activities} />
          <Text variant="caption" color="tertiary">
            {t('limits.prior.categoryHint')}
          </Text>
        </Card>
        <Card>
          {fields.map((field, index) => (
            <PriorMonthFields
              key={field.id}
              control={control}
              index={index}
              values={field}
              isLast={index === fields.length - 1}
              onSplit={() =>
                update(
                  index,
                  splitMonth(getValues(`months.${index}`), getValues('category'), activities),
                )
              }
            />
          ))}
          {hasUnansweredMonths && (
            <Button
              variant="tonal"
              size="small"
              label={t('limits.prior.noSales')}
              onPress={setUnansweredMonthsToZero}
            />
          )}
        </Card>
        {year === getYear(currentMonth) && (
          <Notice
            tone="neutral"
            icon="timer-sand"
            message={t('limits.prior.currentMonth', { month: formatDate(currentMonth, 'month') })}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
