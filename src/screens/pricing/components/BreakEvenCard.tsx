import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { PriceQuote } from '../../../domain/pricing';
import { formatMoney } from '../../../i18n/formatters';
import { SPACING } from '../../../theme/spacing';

export function BreakEvenCard({ quotes }: { quotes: readonly PriceQuote[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="amber" style={styles.card}>
      <View style={styles.header}>
        <Icon name="lightbulb-on-outline" color="amber" />
        <Text role="heading" variant="label" color="amber" style={styles.title}>
          {t('pricing.breakEven')}
        </Text>
      </View>
      {quotes.map(({ channel, breakEvenPrice }) => (
        <FigureRow
          key={channel.id}
          color="amber"
          label={channel.name}
          value={formatMoney(breakEvenPrice)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
