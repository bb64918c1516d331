import { View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useLayout';
import {
  cornerRadius,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  space,
  TAB_BAR_HEIGHT,
} from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

function Toast({ message }: MessageComponentProps) {
  const styles = useStyles();
  const { message: text, description: actionLabel, onPress } = message as MessageOptions;

  function runAction() {
    hideMessage();
    onPress?.();
  }

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={styles.frame}>
      <View role="status" style={styles.toast}>
        <Typography variant="label" weight="regular" tone="onPrimary" numberOfLines={3} style={styles.text}>
          {text}
        </Typography>
        {actionLabel ? (
          <Touchable onPress={runAction} style={styles.action}>
            <Typography variant="label" weight="semibold" tone="onPrimary">
              {actionLabel}
            </Typography>
          </Touchable>
        ) : null}
      </View>
    </Animated.View>
  );
}

/** Draws what `showToast` sends, above the tab bar. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useIsWide() ? 0 : TAB_BAR_HEIGHT;
  // The library's own exit animation would clear a toast that arrives while it is running.
  return (
    <FlashMessage
      animated={false}
      position={{ bottom: insets.bottom + tabBarHeight + space.md }}
      MessageComponent={Toast}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: space.lg },
  toast: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: cornerRadius.card,
    backgroundColor: palette.primary,
  },
  text: { flex: 1, marginHorizontal: space.lg, marginVertical: space.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.lg },
}));
