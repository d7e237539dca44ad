import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { Totals } from '../../../domain/totals';
import { computeTreasury } from '../../../domain/treasury';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';
import { TREASURY_FIGURES } from './TreasuryLabel';

/** The terms of each figure: the first, those added and those subtracted. */
const FORMULAS = [
  {
    figure: 'restockReserve',
    first: 'cost',
    added: ['missingCostProceeds'],
    subtracted: ['recoveredCost'],
  },
  {
    figure: 'expenseReserve',
    first: 'fees',
    added: ['shipping', 'packaging', 'otherExpenses'],
    subtracted: ['recoveredFees'],
  },
  {
    figure: 'withdrawableAmount',
    first: 'grossValue',
    added: [],
    subtracted: ['refunds', 'restockReserve', 'expenseReserve', 'withdrawals'],
  },
] as const;

export function CalculationSheet({
  totals,
  onClose,
}: {
  totals: Totals;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const figures = { ...totals, ...computeTreasury(totals) };

  return (
    <Sheet title={t('treasury.calculation.title')} onClose={onClose}>
      {FORMULAS.map(({ figure, first, added, subtracted }) => {
        const { tone } = TREASURY_FIGURES[figure];
        const terms = [
          ...added.map(name => ({ name, sign: '+' })),
          ...subtracted.map(name => ({ name, sign: '−' })),
        ];
        return (
          <Card key={figure} tone={tone} style={styles.card}>
            <FigureRow label={t(`treasury.figures.${first}`)} value={formatMoney(figures[first])} />
            {terms
              .filter(({ name }) => figures[name] !== 0)
              .map(({ name, sign }) => (
                <FigureRow
                  key={name}
                  label={`${sign} ${t(`treasury.figures.${name}`)}`}
                  value={formatMoney(figures[name])}
                />
              ))}
            <FigureRow
              isTotal
              color={tone}
              label={t(`treasury.figures.${figure}`)}
              value={formatMoney(figures[figure])}
            />
            {figure === 'withdrawableAmount' && figures.shortfall > 0 && (
              <FigureRow
                isTotal
                color="amber"
                label={t('treasury.figures.shortfall')}
                value={formatMoney(figures.shortfall)}
              />
            )}
          </Card>
        );
      })}
      <Button variant="neutral" label={t('common.understood')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
