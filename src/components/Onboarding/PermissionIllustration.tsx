import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEnvironment } from '../../hooks/useEnvironment';
import type { Permission } from '../../services/permissionService';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { ActivityRings } from '../Health/ActivityRings';
import { AppIcon } from '../UI/AppIcon';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { Icon } from '../UI/Icon';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Inline, Stack } from '../UI/Stack';
import { Tag } from '../UI/Tag';
import { Typography } from '../UI/Typography';
import { WeatherIllustration } from './WeatherIllustration';

const EXAMPLE_RINGS = [
  { kind: 'move', value: 390, goal: 500 },
  { kind: 'exercise', value: 18, goal: 30 },
  { kind: 'stand', value: 11, goal: 12 },
] as const;

function EventListIllustration() {
  const { t, formatter } = useEnvironment();
  return (
    <RowGroup>
      <Row area="calendar" title={t('onboarding.examples.meeting')} detail={formatter.formatTime('10:00')} />
      <Row
        area="people"
        icon="restaurant-outline"
        title={t('onboarding.examples.lunch')}
        detail={formatter.formatTime('13:30')}
      />
      <Row
        area="health"
        icon="medical-outline"
        title={t('onboarding.examples.dentist')}
        detail={formatter.formatTime('17:00')}
      />
    </RowGroup>
  );
}

function RemindersIllustration() {
  const { t } = useEnvironment();
  const openCircle = <Icon name="ellipse-outline" size={28} color={usePalette().control} />;
  return (
    <RowGroup>
      <Row
        image={<Icon name="checkmark-circle" size={28} />}
        title={t('onboarding.examples.parcel')}
        titleTone="secondaryText"
      />
      <Row image={openCircle} title={t('onboarding.examples.plants')} />
      <Row image={openCircle} title={t('onboarding.examples.rent')} />
    </RowGroup>
  );
}

function HealthIllustration() {
  const { t, formatter } = useEnvironment();
  return (
    <Card style={styles.health}>
      <ActivityRings rings={EXAMPLE_RINGS} size={116} thickness={13} />
      <Stack gap="sm">
        <Figure value={formatter.formatNumber(8240)} detail={t('onboarding.examples.steps')} />
        <Figure value={formatter.formatMinutes(440)} detail={t('onboarding.examples.sleep')} />
      </Stack>
    </Card>
  );
}

function NotificationsIllustration() {
  const { t } = useEnvironment();
  return (
    <Stack>
      {(['billTitle', 'timerTitle'] as const).map((key) => (
        <RowGroup key={key}>
          <Row image={<AppIcon size={38} />} title="Mirador" subtitle={t(`onboarding.examples.${key}`)} />
        </RowGroup>
      ))}
    </Stack>
  );
}

function SpeechIllustration() {
  const { t } = useEnvironment();
  return (
    <Card style={styles.speech}>
      <Icon name="mic" size={30} />
      <Typography variant="heading" weight="regular">
        {t('onboarding.examples.dictation')}
      </Typography>
      <Inline>
        <Tag label={t('onboarding.examples.task')} />
        <Tag tone="info" label={t('onboarding.examples.friday')} />
      </Inline>
    </Card>
  );
}

const ILLUSTRATIONS: Record<Permission, ComponentType> = {
  calendar: EventListIllustration,
  reminders: RemindersIllustration,
  health: HealthIllustration,
  location: WeatherIllustration,
  notifications: NotificationsIllustration,
  speech: SpeechIllustration,
};

/** A tilted picture of what the permission gives, drawn with the app's own components. */
export function PermissionIllustration({ permission }: { permission: Permission }) {
  const Illustration = ILLUSTRATIONS[permission];
  return (
    <View style={styles.tilted}>
      <Illustration />
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-2deg' }] },
  health: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xl },
  speech: { gap: space.md, padding: space.xl },
});
