import type { ReactNode } from 'react';
import { computeProfit } from '../../../domain/totals';
import type { RankingItem } from '../rankings';
import { RankingRow } from './RankingRow';

interface RankingProps {
  items: readonly RankingItem[];
  onSelect(item: RankingItem): void;
}

/** A horizontal bar chart: the longest bar is the largest profit or loss of a ranked item. */
export function Ranking({ items, onSelect }: RankingProps): ReactNode {
  const getMagnitude = (item: RankingItem): number => Math.abs(computeProfit(item.totals));
  const maxMagnitude = Math.max(
    1,
    ...items.filter(({ kind }) => kind === 'ranked').map(getMagnitude),
  );

  return items.map((item, index) => (
    <RankingRow
      key={index}
      item={item}
      position={index + 1}
      barFraction={getMagnitude(item) / maxMagnitude}
      onPress={() => onSelect(item)}
    />
  ));
}
