import Toast from 'react-native-toast-message';
import { clearEntries, presentBanner, presentToast } from './toast';

jest.mock('react-native', () => ({ AccessibilityInfo: { announceForAccessibility() {} } }));
jest.mock('react-native-toast-message', () => ({ show: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

afterEach(clearEntries);

test('a toast expires without the banner that followed it', () => {
  presentToast('success', { title: 'Saved' });
  jest.advanceTimersByTime(2_499);
  presentBanner({ title: 'Limit', onDismiss() {} });

  jest.advanceTimersByTime(1);

  expect(Toast.show.mock.lastCall[0].props.entries).toMatchObject([{ title: 'Limit' }]);
});

test('a banner is dismissed after eight seconds', () => {
  const onDismiss = jest.fn();
  presentBanner({ title: 'Limit', onDismiss });

  jest.advanceTimersByTime(8_000);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a removed banner is not dismissed later', () => {
  const onDismiss = jest.fn();
  const removeBanner = presentBanner({ title: 'Limit', onDismiss });

  removeBanner();
  jest.runAllTimers();

  expect(onDismiss).not.toHaveBeenCalled();
});
