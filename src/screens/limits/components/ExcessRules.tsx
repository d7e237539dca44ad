import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '../../../components/layout/SplitRow';
import { ListCard } from '../../../components/lists/ListCard';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import { getToleratedExcessOutcome, type CeilingStatus } from '../../../domain/tax/ceilingStatus';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';

/** What an excess of up to 20%, and of more, leads to in the year of `status`. */
export function ExcessRules({
  status: { year, toleranceLimit },
}: {
  status: CeilingStatus;
}): ReactNode {
  const { t } = useTranslation();
  const amount = formatMoney(toleranceLimit);
  const rules = [
    { range: 'upTo20', tone: 'amber', outcome: getToleratedExcessOutcome(year) },
    { range: 'over20', tone: 'red', outcome: 'retroactiveExit' },
  ] as const;

  return (
    <>
      <SectionTitle title={t('limits.excess.title')} />
      <ListCard>
        {rules.map(({ range, tone, outcome }) => (
          <View key={range} accessible style={styles.rule}>
            <SplitRow>
              <Badge tone={tone} label={t(`limits.excess.range.${range}`)} />
              <Text variant="note" weight="semibold">
                {t(`limits.excess.amount.${range}`, { amount })}
              </Text>
            </SplitRow>
            <Text variant="note" color="secondary">
              {t(`limits.outcomes.${outcome}`, { year, nextYear: year + 1 })}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { gap: SPACING.sm, padding: SPACING.lg },
});
