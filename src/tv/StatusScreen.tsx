import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../components/UI/Icon';
import type { IconName } from '../theme/icons';
import { cornerRadius } from '../theme/measurements';
import { createStyleHook, usePalette } from '../theme/theme';
import { tvSpace } from '../theme/tv';
import { TvButton, type TvButtonProps } from './TvButton';
import { TvScreen } from './TvScreen';
import { TvText } from './TvText';

interface StatusScreenProps {
  /** Without an icon, the screen shows an activity indicator. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: TvButtonProps;
}

export function StatusScreen({ icon, title, message, action }: StatusScreenProps) {
  const styles = useStyles();
  const { text } = usePalette();
  return (
    <TvScreen>
      <View style={styles.content}>
        <View style={styles.badge}>
          {icon ? (
            <Icon name={icon} size={80} />
          ) : (
            <ActivityIndicator aria-label={title} size="large" color={text} />
          )}
        </View>
        <TvText role="heading" variant="display" isCentered>
          {title}
        </TvText>
        <TvText tone="secondaryText" isCentered style={styles.message}>
          {message}
        </TvText>
        {action && <TvButton {...action} />}
      </View>
    </TvScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: tvSpace.lg },
  badge: {
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: palette.muted,
  },
  message: { maxWidth: 920, marginBottom: tvSpace.sm, lineHeight: 42 },
}));
