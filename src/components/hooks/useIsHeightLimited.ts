import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height that a form's full header, one field and its footer need. */
const MIN_FORM_HEIGHT = 440;

/** Returns whether the keyboard leaves so little height that a form should hide its optional parts. */
export function useIsHeightLimited(): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return height - keyboardHeight < MIN_FORM_HEIGHT;
}
