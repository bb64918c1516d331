import { logDose, removeDoseLog, type Dose, type Medication } from '../../domain/areas/health/commands';
import { toClockTime } from '../../domain/dates/localDate';
import { useCommit } from '../../hooks/useCommit';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Button } from '../UI/Button';
import { CheckCircle } from '../UI/CheckCircle';
import { IconButton } from '../UI/IconButton';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';

function ScheduledDoseRow({ dose, isTaken }: { dose: Dose; isTaken: boolean }) {
  const { t, formatter } = useEnvironment();
  const commit = useCommit();
  const time = formatter.formatTime(dose.time);
  const setTaken = (isChecked: boolean) =>
    isChecked
      ? commit((context) => logDose(context, dose), t('health.doses.logged'))
      : commit(removeDoseLog(dose), t('health.doses.removed'));
  return (
    <Row
      title={time}
      detail={isTaken ? t('health.doses.taken') : undefined}
      leadingControl={<CheckCircle accessibilityLabel={time} isChecked={isTaken} onChange={setTaken} />}
    />
  );
}

export function TodayDoses({ medication, logs }: { medication: Medication; logs: readonly Dose[] }) {
  const { t, formatter, today } = useEnvironment();
  const commit = useCommit();
  const medicationId = medication.id;
  if (medication.doseTimes.length === 0) {
    const logDoseNow = () =>
      commit(
        (context) => logDose(context, { medicationId, date: context.today, time: toClockTime(context.now) }),
        t('health.doses.logged'),
      );
    return <Button label={t('health.doses.logNow')} icon="checkmark" onPress={logDoseNow} />;
  }
  return (
    <Section title={formatter.formatDay(today)}>
      <RowGroup>
        {medication.doseTimes.map((time) => (
          <ScheduledDoseRow
            key={time}
            dose={{ medicationId, date: today, time }}
            isTaken={logs.some((log) => log.date === today && log.time === time)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DoseLogRow({ dose }: { dose: Dose }) {
  const { t, formatter } = useEnvironment();
  const commit = useCommit();
  const day = formatter.formatDay(dose.date);
  const time = formatter.formatTime(dose.time);
  return (
    <Row
      title={day}
      detail={time}
      trailingControl={
        <IconButton
          icon="close"
          variant="subtle"
          accessibilityLabel={t('health.doses.remove', { dose: `${day}, ${time}` })}
          onPress={() => commit(removeDoseLog(dose), t('health.doses.removed'))}
        />
      }
    />
  );
}
