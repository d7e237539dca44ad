import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/** The distance from the row's left edge at which the selected chip rests, so that the previous one shows. */
const SELECTED_CHIP_INSET = 96;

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
  const [offsets, setOffsets] = useState<ReadonlyMap<Value | null, number>>(new Map());
  const selectedOffset = offsets.get(value);

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
    }
  }, [selectedOffset]);

  return (
    <ChipRow scrollRef={scrollRef}>
      {options.map(option => (
        <View
          key={String(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(previous => new Map(previous).set(option.value, layout.x))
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
