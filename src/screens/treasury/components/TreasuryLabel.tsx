import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';

export const TREASURY_FIGURES = {
  withdrawableAmount: { icon: 'hand-coin-outline', tone: 'green' },
  restockReserve: { icon: 'package-variant-closed', tone: 'blue' },
  expenseReserve: { icon: 'receipt-text-outline', tone: 'red' },
} as const;

export function TreasuryLabel({ figure }: { figure: keyof typeof TREASURY_FIGURES }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = TREASURY_FIGURES[figure];
  const isMain = figure === 'withdrawableAmount';
  return (
    <View style={styles.row}>
      <Icon name={icon} size={isMain ? 22 : 18} color={tone} />
      <Text
        variant={isMain ? 'heading' : 'note'}
        weight="semibold"
        color={tone}
        style={styles.text}
      >
        {t(`treasury.figures.${figure}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
