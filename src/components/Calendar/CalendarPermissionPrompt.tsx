import { useTranslation } from 'react-i18next';

import type { CalendarKind } from '../../domain/areas/calendar/types';
import { usePermission } from '../../hooks/usePermission';
import { PERMISSIONS_BY_KIND } from '../../services/calendar/calendarReader';
import { PermissionPrompt } from '../Areas/PermissionPrompt';

/** Renders nothing once the permission for `kind` is granted. */
export function CalendarPermissionPrompt({ kind }: { kind: CalendarKind }) {
  const { t } = useTranslation();
  const permission = usePermission(PERMISSIONS_BY_KIND[kind]);
  const { status } = permission;
  if (status === undefined || status === 'granted') return null;
  return (
    <PermissionPrompt
      area="calendar"
      icon={kind === 'reminder' ? 'notifications-outline' : undefined}
      title={t(`calendar.permission.${kind}.title`)}
      message={
        status === 'unavailable'
          ? t('permissionStates.unavailable')
          : t(`calendar.permission.${kind}.${status}`)
      }
      permission={permission}
    />
  );
}
