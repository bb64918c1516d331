import { useTranslation } from 'react-i18next';

import { DateTimeInput } from '../../../components/Form/DateTimeInput';
import { FieldFrame } from '../../../components/Form/FieldFrame';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Inline } from '../../../components/UI/Stack';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { Typography } from '../../../components/UI/Typography';
import {
  ALL_DAY_NOTIFICATION_TIME,
  NOTIFICATION_AREAS,
  type NotificationKind,
} from '../../../domain/notifications/notification';
import { showToast } from '../../../hooks/toast';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useRuntime';
import { notificationPreferencesValue } from '../../../services/notifications/notificationValues';
import { agendaIcons, areaIcons, type IconName } from '../../../theme/icons';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  ...agendaIcons,
  timer: areaIcons.timers,
  task: areaIcons.tasks,
  summary: 'sunny-outline',
};

function PermissionNotice() {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission('notifications');
  if (status === undefined || status === 'granted') return null;
  return (
    <Card variant="muted">
      <Typography role="heading" weight="semibold">
        {t('notifications.permission.title')}
      </Typography>
      <Typography variant="label" weight="regular" tone="secondaryText">
        {t(`notifications.permission.${status}`)}
      </Typography>
      <Inline>
        {status === 'undetermined' && (
          <Button size="small" label={t('notifications.permission.allow')} onPress={request} />
        )}
        {status === 'denied' && (
          <Button size="small" label={t('permissionStates.enableInSettings')} onPress={openSettings} />
        )}
      </Inline>
    </Card>
  );
}

function ExactAlarmRow() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().notifications;
  if (!openExactAlarmSettings) return null;
  return (
    <RowGroup>
      <Row
        area="timers"
        icon="alarm-outline"
        title={t('notifications.exactAlarms.title')}
        subtitle={t('notifications.exactAlarms.message')}
        hasChevron
        onPress={() =>
          void openExactAlarmSettings().catch(() => showToast(t('permissionStates.requestFailed')))
        }
      />
    </RowGroup>
  );
}

function KindSwitch({ kind }: { kind: NotificationKind }) {
  const { t, formatter, settings } = useEnvironment();
  const [preferences, setPreferences] = useDeviceValue(notificationPreferencesValue);
  const area = NOTIFICATION_AREAS[kind];
  const isAreaOff = area !== null && !settings.enabledAreas.includes(area);
  const otherKinds = preferences.disabledKinds.filter((other) => other !== kind);
  return (
    <SwitchRow
      area={area ?? 'calendar'}
      icon={KIND_ICONS[kind]}
      title={t(`notifications.kinds.${kind}`)}
      subtitle={
        isAreaOff
          ? t('notifications.areaOff', { area: t(`areas.${area}`) })
          : t(`notifications.timing.${kind}`, { time: formatter.formatTime(ALL_DAY_NOTIFICATION_TIME) })
      }
      isOn={!isAreaOff && !preferences.disabledKinds.includes(kind)}
      isDisabled={isAreaOff}
      onChange={(isOn) =>
        setPreferences({ ...preferences, disabledKinds: isOn ? otherKinds : [...otherKinds, kind] })
      }
    />
  );
}

function SummaryTimeField() {
  const { t } = useTranslation();
  const [preferences, setPreferences] = useDeviceValue(notificationPreferencesValue);
  if (preferences.disabledKinds.includes('summary')) return null;
  const label = t('notifications.summaryTime');
  return (
    <FieldFrame label={label}>
      <DateTimeInput
        mode="time"
        label={label}
        value={preferences.summaryTime}
        onChange={(summaryTime) => summaryTime && setPreferences({ ...preferences, summaryTime })}
      />
    </FieldFrame>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('notifications.title')}>
      <PageScroll>
        <PermissionNotice />
        <ExactAlarmRow />
        <Section title={t('notifications.sections.reminders')}>
          <RowGroup>
            <KindSwitch kind="timer" />
            <KindSwitch kind="task" />
            <KindSwitch kind="bill" />
            <KindSwitch kind="birthday" />
          </RowGroup>
        </Section>
        <Section title={t('notifications.sections.health')}>
          <RowGroup>
            <KindSwitch kind="dose" />
            <KindSwitch kind="appointment" />
          </RowGroup>
          <Footnote>{t('notifications.familyPrivacy')}</Footnote>
        </Section>
        <Section title={t('notifications.sections.daily')}>
          <RowGroup>
            <KindSwitch kind="weatherAlert" />
            <KindSwitch kind="summary" />
          </RowGroup>
          <SummaryTimeField />
        </Section>
        <Footnote>{t('notifications.localOnly')}</Footnote>
      </PageScroll>
    </Page>
  );
}
