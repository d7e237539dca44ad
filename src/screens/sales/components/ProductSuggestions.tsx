import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { buildProduct, type Product } from '../../../domain/repeatSale';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveChannels } from '../../../state/selectors/channels';
import { selectMode } from '../../../state/selectors/profile';
import { createSaleMatcher, selectRecentProducts } from '../../../state/selectors/sales';

const MAX_SUGGESTION_COUNT = 8;

export function ProductSuggestions({
  query,
  onSelect,
}: {
  query: string;
  onSelect(product: Product): void;
}): ReactNode {
  const { t } = useTranslation();
  const channels = useAppSelector(selectActiveChannels);
  const mode = useAppSelector(selectMode);
  const sales = useAppSelector(selectRecentProducts)
    .filter(createSaleMatcher(query))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (sales.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {sales.map(sale => (
        <Chip
          key={sale.id}
          icon="history"
          label={sale.description}
          accessibilityLabel={t('sales.form.repeat', { description: sale.description })}
          onPress={() => onSelect(buildProduct(sale, channels, mode))}
        />
      ))}
    </ChipRow>
  );
}
