import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { percentSchema } from '../../../components/forms/fieldSchemas';
import { MoneyBox } from '../../../components/forms/MoneyBox';
import { TextBox } from '../../../components/forms/TextBox';
import { Text } from '../../../components/ui/Text';
import type { Product } from '../../../domain/import/productCosts';
import { formatBasisPoints, type Cents } from '../../../domain/money';
import { SPACING } from '../../../theme/spacing';
import { createStyles } from '../../../theme/theme';

interface CostRowLayoutProps {
  title: string;
  caption: string;
  children: ReactNode;
}

function CostRowLayout({ title, caption, children }: CostRowLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
      <View style={styles.field}>{children}</View>
    </View>
  );
}

interface ProductCostRowProps {
  product: Product;
  unitCost: Cents | null;
  isLast: boolean;
  onChange(productKey: string, unitCost: Cents | null): void;
}

export const ProductCostRow = memo(function ProductCostRow({
  product,
  unitCost,
  isLast,
  onChange,
}: ProductCostRowProps): ReactNode {
  const { t } = useTranslation();
  const saleCount = t('salesImport.costs.saleCount', { count: product.saleCount });
  const isLastUnitCost = unitCost !== null && unitCost === product.lastUnitCost;
  return (
    <CostRowLayout
      title={product.description}
      caption={isLastUnitCost ? `${saleCount} · ${t('salesImport.costs.lastCost')}` : saleCount}
    >
      <MoneyBox
        label={t('common.unitCost')}
        aria-label={`${t('common.unitCost')}, ${product.description}`}
        placeholder={t('salesImport.costs.enter')}
        value={unitCost}
        isLast={isLast}
        onChange={cents => onChange(product.key, cents)}
      />
    </CostRowLayout>
  );
});

interface UnnamedCostRowProps extends Pick<ProductCostRowProps, 'product' | 'isLast'> {
  basisPoints: number | null;
  onChange(basisPoints: number | null): void;
}

/** Asks for the cost of the sales that name no product, as a percentage of each. */
export function UnnamedCostRow({
  product,
  basisPoints,
  isLast,
  onChange,
}: UnnamedCostRowProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(basisPoints === null ? '' : formatBasisPoints(basisPoints));

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChange(nextText.trim() === '' ? null : (percentSchema.safeParse(nextText).data ?? null));
  }

  return (
    <CostRowLayout
      title={t('salesImport.costs.unnamed', { count: product.saleCount })}
      caption={t('salesImport.costs.unnamedHint')}
    >
      <TextBox
        label={t('salesImport.costs.percent')}
        placeholder={t('salesImport.costs.enter')}
        keyboardType="decimal-pad"
        maxLength={7}
        value={text}
        error={text !== '' && basisPoints === null ? t('errors.percentRange') : undefined}
        isLast={isLast}
        onChangeText={handleChangeText}
      />
    </CostRowLayout>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  row: {
    flexDirection: hasLargeText ? 'column' : 'row',
    alignItems: hasLargeText ? 'stretch' : 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: hasLargeText ? undefined : 1, gap: 2 },
  field: { width: hasLargeText ? undefined : 136 },
}));
