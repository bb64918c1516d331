import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { PermissionState } from '../../hooks/usePermission';
import type { IconName } from '../../theme/icons';
import { space } from '../../theme/measurements';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { IconTile } from '../UI/IconTile';
import { Typography } from '../UI/Typography';

export interface PermissionPromptProps {
  area: AreaKey;
  icon?: IconName;
  title: string;
  /** What the permission gives, or why there is nothing to show. */
  message: string;
  permission: PermissionState;
}

/** Stands in for device data on a screen whose other content works without the permission. */
export function PermissionPrompt({ area, icon, title, message, permission }: PermissionPromptProps) {
  const { t } = useTranslation();
  const { status, request, openSettings } = permission;
  const isSkipped = status === 'undetermined';
  const isStacked = useIsLargeText();
  return (
    <Card variant="muted" style={!isStacked && styles.sideBySide}>
      <IconTile area={area} icon={icon} size={40} />
      <View style={[styles.content, !isStacked && styles.fill]}>
        <Typography weight="semibold">{title}</Typography>
        <Typography variant="label" weight="regular" tone="secondaryText">
          {message}
        </Typography>
        {status !== 'unavailable' && (
          <View style={styles.action}>
            <Button
              size="small"
              label={t(isSkipped ? 'permissionStates.connect' : 'permissionStates.enableInSettings')}
              onPress={isSkipped ? request : openSettings}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.md },
  content: { gap: 2 },
  fill: { flex: 1 },
  action: { flexDirection: 'row', marginTop: space.xs, marginBottom: -space.xs },
});
