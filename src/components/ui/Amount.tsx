import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../domain/money';
import { useTheme } from '../../theme/theme';
import { estimateAmountWidthEm, getFontStyle } from '../../theme/typography';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { useMoneyFormat } from '../hooks/useMoneyFormat';
import { Text, type TextProps } from './Text';

interface AmountProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  cents: Cents;
}

/** A prominent amount on a line of its own. It shrinks to the available width, and is red when negative unless `color` is set. */
export function Amount({ cents, variant = 'amount', color, align }: AmountProps): ReactNode {
  const { fontScale } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const text = useMoneyFormat()(cents);
  const fontSize = Math.min(
    getFontStyle(variant, fontScale).fontSize,
    (width ?? Infinity) / estimateAmountWidthEm(text),
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <Text
        variant={variant}
        color={color ?? (cents < 0 ? 'red' : 'text')}
        align={align}
        style={{ fontSize }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
