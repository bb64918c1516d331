import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Typography } from './Typography';
import type { IconName } from '../../theme/icons';
import { cornerRadius, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';

export interface StatusCardProps {
  icon: IconName;
  tone?: 'info' | 'success' | 'warning' | 'danger';
  title: string;
  message: string;
  /** Buttons, below the message. */
  children?: ReactNode;
}

/** Opens a settings screen with its current state and what to do next. */
export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      <View style={[styles.tile, { backgroundColor: tone ? palette[`${tone}Fill`] : palette.muted }]}>
        <Icon name={icon} size={28} color={palette[tone ?? 'text']} />
      </View>
      <Stack gap="xs" aria-live="polite">
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography tone="secondaryText">{message}</Typography>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  tile: {
    width: 52,
    height: 52,
    borderRadius: cornerRadius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
