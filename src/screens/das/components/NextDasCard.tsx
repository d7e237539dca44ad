import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { SplitRow } from '../../../components/layout/SplitRow';
import { ListCard } from '../../../components/lists/ListCard';
import { Badge } from '../../../components/ui/Badge';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { countDays, getYear } from '../../../domain/dates';
import { capitalizeText } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectNextDas, selectOverdueDasCount } from '../../../state/selectors/das';
import { selectMode } from '../../../state/selectors/profile';
import { selectToday } from '../../../state/selectors/session';
import type { Tone } from '../../../theme/colors';
import { SPACING } from '../../../theme/spacing';
import { useStackNavigation } from '../../routes';
import { useDasText } from '../hooks/useDasText';

const DUE_SOON_DAYS = 10;

function describeUrgency(
  remainingDays: number,
  overdueCount: number,
  t: TFunction,
): { label: string; tone: Tone } {
  if (overdueCount > 0) {
    return { label: t('das.next.overdue', { count: overdueCount }), tone: 'red' };
  }
  if (remainingDays === 0) {
    return { label: t('common.today'), tone: 'amber' };
  }
  return {
    label: t('das.next.remaining', { count: remainingDays }),
    tone: remainingDays <= DUE_SOON_DAYS ? 'amber' : 'green',
  };
}

export function NextDasCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatAmount = useMoneyFormat();
  const mode = useAppSelector(selectMode);
  const today = useAppSelector(selectToday);
  const row = useAppSelector(selectNextDas);
  const overdueCount = useAppSelector(selectOverdueDasCount);
  const { formatMonth, describeDueDate } = useDasText(getYear(today));
  if (mode === 'CPF' || !row) {
    return null;
  }

  const urgency = describeUrgency(countDays(today, row.dueDate), overdueCount, t);
  const title = t('das.name', { month: formatMonth(row) });
  const details = [
    row.amount !== null && formatAmount(row.amount),
    row.isEstimate && t('das.estimated'),
    describeDueDate(row),
  ].filter(Boolean);

  return (
    <ListCard>
      <Touchable
        aria-label={[title, ...details, urgency.label].join(', ')}
        onPress={() => navigation.navigate('DasGuide', { year: getYear(row.month) })}
        style={styles.row}
      >
        <IconCircle icon="calendar-clock-outline" tone={urgency.tone} />
        <View style={styles.body}>
          <SplitRow>
            <View style={styles.text}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="tertiary">
                {capitalizeText(details.join(' · '))}
              </Text>
            </View>
            <Badge {...urgency} />
          </SplitRow>
        </View>
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  text: { flexShrink: 1, gap: 1 },
});
