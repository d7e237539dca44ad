import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCents, MAX_CENTS, type Cents } from '../../domain/money';
import { formatMoney } from '../../i18n/formatters';
import { parseMoneyInput } from './moneyInput';
import { TextBox, type TextBoxProps } from './TextBox';

export interface MoneyBoxProps extends Omit<TextBoxProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while the field is empty. */
  value: Cents | null;
  onChange(value: Cents | null): void;
}

/** A labelled money input. In a form, use `MoneyField`. */
export function MoneyBox({ value, error, onChange, ...props }: MoneyBoxProps): ReactNode {
  const { t } = useTranslation();
  const [inputError, setInputError] = useState<string>();
  const lastRawTextRef = useRef('');
  const formattedText = value === null ? '' : formatCents(value);

  function handleChangeText(text: string): void {
    const result = parseMoneyInput(text, formattedText, lastRawTextRef.current);
    lastRawTextRef.current = text;
    if ('error' in result) {
      setInputError(t(`errors.${result.error}`, { maximum: formatMoney(MAX_CENTS) }));
    } else {
      setInputError(undefined);
      onChange(result.cents);
    }
  }

  return (
    <TextBox
      isAmount
      keyboardType="number-pad"
      placeholder={formatCents(0)}
      {...props}
      value={formattedText}
      error={inputError ?? error}
      onChangeText={handleChangeText}
    />
  );
}
