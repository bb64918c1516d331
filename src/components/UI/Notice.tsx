import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export interface NoticeProps {
  /** Defaults to "Nothing yet". */
  title?: string;
  message: string;
  /** Tints the tile and supplies the default icon. */
  area?: AreaKey;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

const TILE_SIZE = 72;

/** The empty, error, denied or unsupported state of a screen: what happened and what to do next. */
export function Notice({ title, message, area, icon, action, children }: NoticeProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.notice}>
      {area ? (
        <IconTile area={area} icon={icon} size={TILE_SIZE} />
      ) : (
        <View style={[styles.tile, { backgroundColor: palette.muted }]}>
          <Icon name={icon ?? 'alert-circle-outline'} size={38} color={palette.secondaryText} />
        </View>
      )}
      <View style={styles.text}>
        <Typography role="heading" variant="title" isCentered>
          {title ?? t('common.nothingYet')}
        </Typography>
        <Typography tone="secondaryText" isCentered>
          {message}
        </Typography>
      </View>
      {action && <Button label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: space.xl,
    paddingVertical: 56,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_SIZE * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { gap: space.sm, maxWidth: 320 },
});
