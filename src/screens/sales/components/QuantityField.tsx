import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '../../../components/forms/TextBox';
import { useField, type FormControl } from '../../../components/forms/useField';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Touchable } from '../../../components/ui/Touchable';
import { MAX_QUANTITY } from '../../../domain/records';
import { TOUCH_TARGET_SIZE } from '../../../theme/spacing';
import type { SaleFormValues } from '../saleForm';

const BUTTON_WIDTH = 32;
const HIT_SLOP = TOUCH_TARGET_SIZE - BUTTON_WIDTH;

export function QuantityField({ control }: { control: FormControl<SaleFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { onChange, ...field } = useField<SaleFormValues, string>({
    control,
    name: 'quantity',
  });
  const quantity = Number(field.value);

  const buttons = (
    <View style={styles.buttons}>
      <Touchable
        aria-label={t('sales.form.decreaseQuantity')}
        hitSlop={{ left: HIT_SLOP }}
        disabled={quantity <= 1}
        onPress={() => onChange(String(quantity - 1))}
        style={styles.button}
      >
        <IconCircle icon="minus" size="small" />
      </Touchable>
      <Touchable
        aria-label={t('sales.form.increaseQuantity')}
        hitSlop={{ right: HIT_SLOP }}
        disabled={quantity >= MAX_QUANTITY}
        onPress={() => onChange(String(quantity + 1))}
        style={styles.button}
      >
        <IconCircle icon="plus" size="small" />
      </Touchable>
    </View>
  );

  return (
    <TextBox
      {...field}
      label={t('sales.form.quantity')}
      keyboardType="number-pad"
      selectTextOnFocus
      accessory={buttons}
      onChangeText={text => onChange(text.replace(/\D/g, ''))}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: {
    width: BUTTON_WIDTH,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
