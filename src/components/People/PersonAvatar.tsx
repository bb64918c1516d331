import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/areas/people/initials';
import { cornerRadius } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Typography } from '../UI/Typography';

const SIZES = { small: 36, large: 76 };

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
