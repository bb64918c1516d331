import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const PLAIN_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** `ToastHost` draws the message, and shows `description` as the action's label. */
export function showToast(message: string, action?: ToastAction): void {
  showMessage({
    message,
    description: action?.label,
    onPress: action?.onPress,
    duration: action ? ACTION_DURATION_MS : PLAIN_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
