import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'warning' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2_500, warning: 8_000, error: 6_000 };

interface ToastContent {
  title: string;
  message?: string;
  onPress?(): void;
}

export function presentToast(type: ToastType, { title, message, onPress }: ToastContent): void {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_MS[type],
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
