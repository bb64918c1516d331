import { View, type ViewProps } from 'react-native';

import { cornerRadius, space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';

export interface CardProps extends ViewProps {
  variant?: 'outlined' | 'muted';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStyleHook((palette) => ({
  card: { borderRadius: cornerRadius.card, padding: space.lg, gap: space.sm },
  outlined: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.outline,
    boxShadow: palette.shadow,
  },
  muted: { backgroundColor: palette.muted },
}));
