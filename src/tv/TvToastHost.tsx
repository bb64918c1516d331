import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';

import { cornerRadius } from '../theme/measurements';
import { createStyleHook } from '../theme/theme';
import { tvSafeArea, tvSpace } from '../theme/tv';
import { TvText } from './TvText';

function TvToast({ message }: MessageComponentProps) {
  return (
    <View role="status" style={useStyles().toast}>
      <TvText tone="onPrimary">{message.message}</TvText>
    </View>
  );
}

/** Draws the text that `showToast` sends. It has no action, because Undo is on the row that has the focus. */
export function TvToastHost() {
  return (
    <FlashMessage
      animated={false}
      position={{ bottom: tvSafeArea.paddingVertical }}
      MessageComponent={TvToast}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  toast: {
    alignSelf: 'center',
    paddingHorizontal: tvSpace.xl,
    paddingVertical: tvSpace.md,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.primary,
  },
}));
