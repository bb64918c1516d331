import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

export interface ActionBannerProps {
  icon: IconName;
  message: string;
  action: { label: string; onPress(): void };
}

/** A condition that limits the content beside it, with the action that lifts it. */
export function ActionBanner({ icon, message, action }: ActionBannerProps) {
  const palette = usePalette();
  const isStacked = useIsLargeText();
  return (
    <Card variant="muted" style={[styles.banner, isStacked && styles.stackedBanner]}>
      <Icon name={icon} color={palette.secondaryText} />
      <Typography variant="caption" style={styles.message}>
        {message}
      </Typography>
      <View style={isStacked ? styles.stackedAction : styles.action}>
        <Button variant="outlined" size="small" {...action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
  stackedBanner: { flexWrap: 'wrap' },
  stackedAction: { width: '100%', alignItems: 'flex-end' },
  message: { flex: 1 },
  action: { maxWidth: '45%' },
});
