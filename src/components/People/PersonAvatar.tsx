import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Typography } from '../UI/Typography';

const SIZES = { small: 36, large: 76 };

/** The first letters of the first two words. `Array.from` keeps a surrogate pair whole. */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function PersonAvatar({ name, size = 'small' }: { name: string; size?: keyof typeof SIZES }) {
  const color = usePalette().areas.people;
  const circle = { width: SIZES[size], height: SIZES[size], backgroundColor: tintColor(color, 0.1) };
  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      <Typography
        variant={size === 'large' ? 'display' : 'label'}
        weight="semibold"
        maxFontSizeMultiplier={1}
        style={{ color }}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius.full },
});
