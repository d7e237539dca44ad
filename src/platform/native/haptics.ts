import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = { success: 'notificationSuccess', error: 'notificationError' } as const;

export const haptics: Haptics = {
  triggerFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
