import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SectionTitleProps {
  title: string;
  /** Quiet text at the end, such as a count or a date. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

export function SectionTitle({ title, detail, action }: SectionTitleProps) {
  return (
    <View style={styles.titleRow}>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" tone="secondaryText" isTabular>
          {detail}
        </Typography>
      ) : null}
      {action && (
        <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
          <Typography variant="label" tone="secondaryText">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...titleProps }: SectionTitleProps & { children: ReactNode }) {
  return (
    <View>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
  title: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: space.md },
});
