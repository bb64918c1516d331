import { StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { areaIcons, type IconName } from '../../theme/icons';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Icon } from './Icon';

export interface IconTileProps {
  area: AreaKey;
  /** Defaults to the area's icon. */
  icon?: IconName;
  size?: number;
}

export function IconTile({ area, icon = areaIcons[area], size = 28 }: IconTileProps) {
  const color = usePalette().areas[area];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tintColor(color) },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
