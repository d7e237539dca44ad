import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useServices } from '../../platform/ServicesContext';
import { useTheme } from '../../theme/theme';
import { estimateAmountWidthEm, FONT_FAMILIES, getFontStyle } from '../../theme/typography';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { InsideSheetContext } from '../overlays/SheetContent';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useThemedInputProps } from './useThemedInputProps';

export interface TextBoxProps
  extends
    Omit<TextInputProps, 'style' | 'onBlur'>,
    Pick<FieldFrameProps, 'label' | 'variant' | 'hint' | 'error' | 'accessory'> {
  ref?: Ref<{ focus(): void }>;
  /** The keyboard shows Done instead of Next. */
  isLast?: boolean;
  /** Shrinks the text until all of `value` is visible. */
  isAmount?: boolean;
  onBlur?(): void;
}

/** A labelled text input. In a form, use `TextField`. */
export function TextBox({
  ref,
  label,
  variant,
  hint,
  error,
  accessory,
  isLast,
  isAmount,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const themedProps = useThemedInputProps();
  const { SheetTextInput } = useServices();
  const Input = useContext(InsideSheetContext) ? SheetTextInput : TextInput;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [width, handleLayout] = useMeasuredWidth();

  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  const font =
    variant === 'hero'
      ? getFontStyle('display', fontScale)
      : { ...getFontStyle('heading', fontScale), fontFamily: FONT_FAMILIES.medium };
  const fittedSize =
    isAmount && width ? width / estimateAmountWidthEm(inputProps.value ?? '') : Infinity;

  return (
    <FieldFrame
      label={label}
      variant={variant}
      hint={hint}
      error={error}
      accessory={accessory}
      isFocused={isFocused}
      onPress={focusInput}
    >
      <Input
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        {...themedProps}
        inputAccessoryViewButtonLabel={t(isLast ? 'common.keyboardDone' : 'common.keyboardNext')}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={isLast ? undefined : () => KeyboardController.setFocusTo('next')}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        onLayout={isAmount ? handleLayout : undefined}
        style={[
          styles.input,
          {
            color: colors.text,
            fontFamily: font.fontFamily,
            fontSize: Math.min(font.fontSize, fittedSize),
            minHeight: font.lineHeight,
          },
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', padding: 0 },
});
