import { useTranslation } from 'react-i18next';

import { useDeviceValue } from '../../hooks/useDeviceValue';
import { liveTimerStateValue } from '../../services/timers/updateLiveTimers';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

/** Shown while a timer runs and the system has refused its lock-screen countdown. */
export function LiveTimerNotice() {
  const { t } = useTranslation();
  const [{ isUnavailable }] = useDeviceValue(liveTimerStateValue);
  if (!isUnavailable) return null;
  return (
    <RowGroup>
      <Row
        icon="phone-portrait-outline"
        title={t('widget.liveTimers.unavailable')}
        subtitle={t('widget.liveTimers.unavailableDetail')}
      />
    </RowGroup>
  );
}
