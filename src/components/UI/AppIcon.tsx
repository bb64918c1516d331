import { Image } from 'react-native';

import { usePalette } from '../../theme/theme';

export function AppIcon({ size }: { size: number }) {
  const borderColor = usePalette().outline;
  return (
    <Image
      aria-hidden
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.225, borderWidth: 1, borderColor }}
    />
  );
}
