import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { SPACING } from '../../theme/spacing';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** The padding of a screen on both sides, plus that of a card after the selected chip. */
const HORIZONTAL_PADDING = 3 * SPACING.lg;

interface RadioChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onPress(value: Value): void;
}

/** A scrolling row of exclusive chips that keeps the selected one in view. */
export function RadioChips<Value extends string | null>({
  options,
  value,
  onPress,
}: RadioChipsProps<Value>): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleWidth = useWindowDimensions().width - HORIZONTAL_PADDING;
  const [rightEdges, setRightEdges] = useState<ReadonlyMap<Value | null, number>>(new Map());
  const selectedRightEdge = rightEdges.get(value);

  useEffect(() => {
    if (selectedRightEdge !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(selectedRightEdge - visibleWidth, 0) });
    }
  }, [selectedRightEdge, visibleWidth]);

  return (
    <ChipRow scrollRef={scrollRef}>
      {options.map(option => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges(previous => new Map(previous).set(option.value, layout.x + layout.width))
          }
        >
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onPress(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
