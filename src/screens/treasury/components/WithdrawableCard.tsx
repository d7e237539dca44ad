import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/ui/Amount';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { Month } from '../../../domain/dates';
import { isCoveredByEarlierMonths, type Treasury } from '../../../domain/treasury';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectEarlierTreasury } from '../../../state/selectors/treasury';
import { useStackNavigation } from '../../routes';
import { describeEarlierMonths } from '../describeEarlierMonths';
import { TreasuryLabel } from './TreasuryLabel';

interface WithdrawableCardProps {
  treasury: Treasury;
  /** Null unless the period is one month. */
  month: Month | null;
}

export function WithdrawableCard({ treasury, month }: WithdrawableCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const earlierTreasury = useAppSelector(state =>
    month ? selectEarlierTreasury(state, month) : null,
  );
  const earlierText = earlierTreasury && describeEarlierMonths(earlierTreasury, t);
  const { withdrawableAmount, shortfall } = treasury;
  const isCovered = earlierTreasury && isCoveredByEarlierMonths(treasury, earlierTreasury);

  return (
    <>
      <Card tone="green">
        <View accessible role="summary" style={styles.figure}>
          <TreasuryLabel figure="withdrawableAmount" />
          <Amount cents={withdrawableAmount} variant="display" color="green" />
          <Text variant="note" color="secondary">
            {t(withdrawableAmount > 0 ? 'treasury.freeNote' : 'treasury.nothingFreeNote')}
          </Text>
          {earlierText !== null && (
            <Text variant="note" weight="semibold" color="secondary">
              {earlierText}
            </Text>
          )}
        </View>
        <Button
          label={t('treasury.registerWithdrawal')}
          onPress={() => navigation.navigate('RecordForm', { kind: 'withdrawals' })}
        />
      </Card>
      {shortfall > 0 && (
        <Notice
          tone="amber"
          icon="alert-outline"
          title={t('treasury.shortfall', { amount: formatMoney(shortfall) })}
          message={t(isCovered ? 'treasury.coveredShortfallNote' : 'treasury.shortfallNote')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
});
