import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';
import { Button } from './Button';
import { Typography } from './Typography';

export interface InlineNoticeProps {
  message: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
  /** Wraps a long message beside the action. By default the action moves below it. */
  isActionBeside?: boolean;
}

/** `Notice` in one line, for a card or a section. */
export function InlineNotice({ message, action, isActionBeside }: InlineNoticeProps) {
  return (
    <View style={styles.notice}>
      <Typography
        variant="label"
        weight="regular"
        tone="secondaryText"
        style={isActionBeside ? styles.wrappedMessage : styles.message}
      >
        {message}
      </Typography>
      {action && <Button variant="muted" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  message: { flexShrink: 1 },
  wrappedMessage: { flex: 1 },
});
