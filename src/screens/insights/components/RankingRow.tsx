import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { computeMargin } from '../../../domain/insights';
import { computeProfit } from '../../../domain/totals';
import { formatMoney } from '../../../i18n/formatters';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import { createStyles, useTheme } from '../../../theme/theme';
import type { RankingItem } from '../rankings';

const BAR_HEIGHT = 6;

interface RankingRowProps {
  item: RankingItem;
  position: number;
  barFraction: number;
  onPress(): void;
}

function describeItem({ kind, totals }: RankingItem, t: TFunction): string {
  if (totals.saleCount === 0) {
    return t('insights.onlyRefunds');
  }
  const countText = t('sales.count', { count: totals.saleCount });
  if (kind === 'missingCost') {
    return `${countText} · ${t('insights.beforeCost')}`;
  }
  const percent = computeMargin(totals);
  return percent === null ? countText : `${countText} · ${t('insights.marginOf', { percent })}`;
}

export function RankingRow({ item, position, barFraction, onPress }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, icon, kind, totals } = item;
  const profit = computeProfit(totals);
  const name = icon ? title : `${position}. ${title}`;
  const isLoss = profit < 0;
  const description = describeItem(item, t);
  const tone = (
    { ranked: isLoss ? 'red' : 'green', remainder: 'neutral', missingCost: 'amber' } as const
  )[kind];

  return (
    <Touchable
      aria-label={`${name}, ${formatMoney(profit)}, ${description}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.marker, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon ? (
          <Icon name={icon} size={20} color={tone} />
        ) : (
          <Text variant="label" weight="bold" color={tone}>
            {position}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.figures}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="label" color={isLoss ? 'red' : 'text'} isTabular>
            {formatMoney(profit)}
          </Text>
        </View>
        <Text variant="caption" color="tertiary">
          {description}
        </Text>
        {kind === 'ranked' && (
          <View style={styles.track}>
            <View
              style={[styles.bar, isLoss && styles.lossBar, { width: `${barFraction * 100}%` }]}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 2,
  },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  body: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%', flexBasis: 104 * fontScale },
  track: { marginTop: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.greenFill,
  },
  lossBar: { backgroundColor: colors.redFill },
}));
