import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../components/layout/Columns';
import { Amount } from '../../../components/ui/Amount';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import type { Treasury } from '../../../domain/treasury';
import { SPACING } from '../../../theme/spacing';
import { TREASURY_FIGURES, TreasuryLabel } from './TreasuryLabel';

export function ReserveCards({
  treasury,
  hasMissingCosts,
}: {
  treasury: Treasury;
  hasMissingCosts: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const reserves = [
    {
      figure: 'restockReserve',
      note: t(hasMissingCosts ? 'treasury.restockWithMissingCosts' : 'treasury.restockNote'),
    },
    { figure: 'expenseReserve', note: t('treasury.expenseNote') },
  ] as const;

  return (
    <Columns>
      {reserves.map(({ figure, note }) => {
        const { tone } = TREASURY_FIGURES[figure];
        return (
          <Card key={figure} tone={tone} style={styles.card}>
            <View accessible role="summary" style={styles.figure}>
              <TreasuryLabel figure={figure} />
              <Amount cents={treasury[figure]} color={tone} />
              <Text variant="caption" color={tone}>
                {treasury[figure] < 0 ? t('treasury.cameBack') : note}
              </Text>
            </View>
          </Card>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 14 },
  figure: { gap: SPACING.xs },
});
