import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../../theme/icons';
import { MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography, type TextTone } from './Typography';

export interface RowProps {
  title: string;
  titleTone?: TextTone;
  subtitle?: string;
  subtitleTone?: TextTone;
  /** With `area`, drawn on that area's tile; alone, as a plain icon. */
  icon?: IconName;
  area?: AreaKey;
  /** Decorative content in place of the icon, such as an avatar. */
  image?: ReactNode;
  /** Emphasized text at the end, such as an amount. */
  value?: string;
  /** Quiet text at the end, such as a time. */
  detail?: string;
  hasChevron?: boolean;
  /** Controls sit beside the pressable part, so that a screen reader reaches each one. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?(): void;
}

export function Row({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'secondaryText',
  icon,
  area,
  image,
  value,
  detail,
  hasChevron,
  leadingControl,
  trailingControl,
  onPress,
}: RowProps) {
  const palette = usePalette();
  const isStacked = useIsLargeText();
  const endText = (
    <>
      {detail ? (
        <Typography variant="caption" tone="secondaryText" isTabular style={!isStacked && styles.end}>
          {detail}
        </Typography>
      ) : null}
      {value ? (
        <Typography weight="semibold" isTabular style={!isStacked && styles.end}>
          {value}
        </Typography>
      ) : null}
    </>
  );
  const content = (
    <>
      {image}
      {area ? (
        <IconTile area={area} icon={icon} />
      ) : (
        icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} color={titleTone && palette[titleTone]} />
          </View>
        )
      )}
      <View style={styles.text}>
        <Typography tone={titleTone} numberOfLines={isStacked ? 6 : 3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" tone={subtitleTone} numberOfLines={isStacked ? 6 : 3}>
            {subtitle}
          </Typography>
        ) : null}
        {isStacked && endText}
      </View>
      {!isStacked && endText}
      {hasChevron && <Icon name="chevron-forward" size={16} color={palette.control} />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, detail, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.body}>
          {content}
        </View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg },
  // Centres a 44-point control over the 28-point tile of neighbouring rows.
  leadingControl: { marginLeft: -space.sm, marginRight: space.xs },
  trailingControl: { marginLeft: space.sm, maxWidth: '50%' },
  body: {
    flex: 1,
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 9,
  },
  // As wide as a tile, so that the text of neighbouring rows lines up.
  icon: { width: 28, alignItems: 'center' },
  text: { flex: 1 },
  end: { maxWidth: '62%', textAlign: 'right' },
});
