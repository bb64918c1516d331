import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Typography } from './Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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

/** A screen's current state, and what to do next. */
export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  const palette = usePalette();
  const isStacked = useIsLargeText();
  return (
    <Card style={styles.card}>
      <Stack aria-live="polite">
        <View style={[styles.header, !isStacked && styles.inlineHeader]}>
          <View style={[styles.tile, { backgroundColor: tone ? palette[`${tone}Fill`] : palette.muted }]}>
            <Icon name={icon} size={24} color={palette[tone ?? 'text']} />
          </View>
          <Typography role="heading" variant="title" style={styles.title}>
            {title}
          </Typography>
        </View>
        <Typography tone="secondaryText">{message}</Typography>
      </Stack>
      {children ? <Stack gap="sm">{children}</Stack> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  header: { gap: space.md },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  tile: {
    width: 44,
    height: 44,
    borderRadius: cornerRadius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
