import { View } from 'react-native';

import { cornerRadius } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';

export interface ProgressProps {
  /** 0 to 1. */
  progress: number;
  color: string;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, color, accessibilityLabel }: ProgressProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 5, borderRadius: cornerRadius.full, backgroundColor: palette.muted },
  fill: { flex: 1, borderRadius: cornerRadius.full },
}));
