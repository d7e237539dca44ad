import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { toPickerDates } from './pickerDates';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

/** Already 10 October in UTC. */
const LATE_EVENING = new Date(2026, 9, 9, 22);
const EXPECTED_DATES = {
  value: new Date(2026, 9, 5, 12),
  minimumDate: new Date(2026, 0, 1),
  maximumDate: new Date(2026, 9, 14, 23, 59, 59, 999),
};

const props = {
  value: '2026-10-05',
  minimumDate: '2026-01-01',
  maximumDate: '2026-10-14',
  language: 'pt-BR',
  title: 'Data',
  confirmLabel: 'Confirmar',
  cancelLabel: 'Cancelar',
  colors: LIGHT_COLORS,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('toPickerDates', () => {
  test.each([
    ['2025-12-31', new Date(2026, 0, 1, 12)],
    ['2026-10-15', new Date(2026, 9, 14, 12)],
  ])('moves the value %s into the range', (value, expected) => {
    expect(toPickerDates({ ...props, value }).value).toEqual(expected);
  });

  test('lowers a minimum that is after the maximum', () => {
    const { minimumDate } = toPickerDates({ ...props, minimumDate: '2026-11-01' });

    expect(minimumDate).toEqual(new Date(2026, 9, 14));
  });
});

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => render(<AndroidDatePicker {...props} />));

  test('opens the dialog at local noon, with whole days as limits', () => {
    expect(getDialogOptions()).toMatchObject({ mode: 'date', ...EXPECTED_DATES });
  });

  test('confirms the local date', () => {
    getDialogOptions().onValueChange({}, LATE_EVENING);

    expect(props.onConfirm).toHaveBeenCalledWith('2026-10-09');
  });

  test.each(['onDismiss', 'onError'])('treats %s as cancellation', callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its parent renders', async () => {
    await screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => render(<IosDatePicker {...props} />));

  test("shows the calendar in the app's language, with whole days as limits", () => {
    expect(getCalendarProps()).toMatchObject({ mode: 'date', locale: 'pt-BR', ...EXPECTED_DATES });
  });

  test('confirms the selected local date', async () => {
    await act(() => getCalendarProps().onValueChange({}, LATE_EVENING));

    await fireEvent.press(screen.getByRole('button', { name: /confirmar/i }));

    expect(props.onConfirm.mock.calls).toEqual([['2026-10-09']]);
  });

  test('discards the selection on cancellation', async () => {
    await act(() => getCalendarProps().onValueChange({}, LATE_EVENING));

    await fireEvent.press(screen.getByRole('button', { name: /cancelar/i }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
