import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { createStyleHook, useActiveScheme } from '../../theme/theme';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

export function AppSwitcherCover() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BlurView intensity={100} tint={useActiveScheme()} style={StyleSheet.absoluteFill}>
      <View testID="app-switcher-cover" style={styles.content}>
        <Icon name="lock-closed-outline" size={38} />
        <Typography variant="title">{t('lock.appName')}</Typography>
      </View>
    </BlurView>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    // Reduce Transparency and Android both drop the blur, so the fill alone must hide an open sheet.
    backgroundColor: tintColor(palette.background, 0.98),
  },
}));
