import { act, renderHook } from '@testing-library/react-native';
import { ConfirmationProvider, useConfirmation } from './ConfirmationProvider';

jest.mock('./Sheet', () => ({ Sheet: () => null }));

const QUESTION = { icon: 'help', message: '', confirmLabel: 'Yes', cancelLabel: 'No' } as const;

test('a question that another one replaces resolves as dismissed', async () => {
  const { result } = await renderHook(useConfirmation, { wrapper: ConfirmationProvider });
  const onAnswer = jest.fn();
  await act(
    () => void result.current.requestAnswer({ ...QUESTION, title: 'Save?' }).then(onAnswer),
  );

  await act(() => void result.current.requestAnswer({ ...QUESTION, title: 'Discard?' }));

  expect(onAnswer).toHaveBeenCalledWith('dismissed');
});
