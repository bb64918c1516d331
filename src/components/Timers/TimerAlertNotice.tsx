import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/usePermission';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

/** Without the notification permission a timer ends silently, so this asks for it. */
export function TimerAlertNotice() {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission('notifications');
  if (status !== 'undetermined' && status !== 'denied') return null;
  const isDenied = status === 'denied';
  return (
    <RowGroup>
      <Row
        icon="notifications-off-outline"
        title={t('timers.alertsOff')}
        subtitle={t(isDenied ? 'permissionStates.enableInSettings' : 'timers.allowAlerts')}
        hasChevron
        onPress={isDenied ? openSettings : request}
      />
    </RowGroup>
  );
}
