import { Text, TextInput } from 'react-native';
import type { DatePickerProps, HtmlViewProps } from '../../src/platform/types';

/** Confirms whatever date is typed, in or out of range, so that tests reach the forms' own validation. */
function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={onConfirm} />;
}

/** Shows the HTML source as text. */
function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return <Text aria-label={accessibilityLabel}>{html}</Text>;
}

export const FAKE_COMPONENTS = {
  DatePicker: FakeDatePicker,
  HtmlView: FakeHtmlView,
  SheetTextInput: TextInput,
};
