import { cornerRadius } from '../theme/measurements';
import { createStyleHook } from '../theme/theme';
import { tvSpace } from '../theme/tv';
import { Focusable } from './Focusable';
import { TvText } from './TvText';

export interface TvButtonProps {
  label: string;
  onPress(): void;
}

export function TvButton({ label, onPress }: TvButtonProps) {
  const styles = useStyles();
  return (
    <Focusable role="button" onPress={() => onPress()} style={styles.button}>
      <TvText weight="semibold">{label}</TvText>
    </Focusable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    paddingHorizontal: tvSpace.xl,
    paddingVertical: tvSpace.md,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.muted,
  },
}));
