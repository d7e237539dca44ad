import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

type Name = string | RegExp;

export async function pressControl(name: Name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function openTab(name: string) {
  await pressControl(name, 'tab');
}

/** Replaces a field's text at once, as a paste does: a money field takes `200,00`. */
export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(fieldName: Name, date: string) {
  await pressControl(fieldName);
  await fillField('Date picker', date);
}

export async function setSwitch(name: Name, isOn: boolean) {
  await fireEvent(
    await screen.findByRole('switch', { name, disabled: false }),
    'valueChange',
    isOn,
  );
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressControl(digit);
  }
}

/** Presses a form's save button and waits for the form to close. */
export async function submitForm(buttonName: string) {
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByRole('button', { name: buttonName })).toBeNull());
}

/** Returns queries scoped to the open sheet named `title`. */
export async function findSheet(title: Name) {
  return waitFor(() => {
    const sheet = screen
      .getAllByLabelText(title)
      .findLast(element => element.props.role === 'dialog');
    expect(sheet).toBeDefined();
    return within(sheet!);
  });
}

export async function pressInSheet(title: Name, buttonName: Name) {
  await fireEvent.press((await findSheet(title)).getByRole('button', { name: buttonName }));
}

/** Triggers the accessibility action that stands for swiping a row and pressing Delete. */
export async function requestRowDeletion(name: Name) {
  const row = await screen.findByRole('button', { name });
  // Not through `fireEvent`, which would wait for the answer to the confirmation.
  await act(() => void row.props.onAccessibilityAction({ nativeEvent: { actionName: 'delete' } }));
}

export async function changeAppState(status: 'active' | 'inactive' | 'background') {
  await act(() => AppState.listeners.forEach(listener => listener(status)));
}

export async function pressAndroidBack() {
  await act(() => void BackHandler.listeners.findLast(listener => listener()));
}
