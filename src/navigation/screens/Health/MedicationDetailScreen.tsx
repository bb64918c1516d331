import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeDeletion } from '../../../components/Health/describeDeletion';
import { PatientRow } from '../../../components/Health/PatientRow';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Button } from '../../../components/UI/Button';
import { CheckCircle } from '../../../components/UI/CheckCircle';
import { IconButton } from '../../../components/UI/IconButton';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Stack } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import { logDose, removeDoseLog, type Dose, type Medication } from '../../../domain/areas/health/commands';
import { listDoseLogs } from '../../../domain/areas/health/healthViews';
import { describeSchedule } from '../../../domain/areas/health/schema';
import { toClockTime } from '../../../domain/dates/localDate';
import { useCommit } from '../../../hooks/useCommit';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { joinDetails } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

const RECENT_LOG_COUNT = 5;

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

function TodayDoses({ medication, logs }: { medication: Medication; logs: readonly Dose[] }) {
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

function DoseLogRow({ dose }: { dose: Dose }) {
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

export function MedicationDetailScreen({ record }: DetailProps<'medication'>) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const [isWholeLogShown, setIsWholeLogShown] = useState(false);
  const { id, name, dosage, doseTimes, personId, notes } = record;
  const query = usePagedQuery(['health', 'doseLogs', id], (context, page) => listDoseLogs(context, id, page));
  const logTitle = {
    title: t('health.doses.log'),
    action: {
      label: t('common.add'),
      accessibilityLabel: t('health.doses.new'),
      onPress: () => navigation.navigate('DoseLogForm', { medicationId: id }),
    },
  };

  return (
    <Page
      title={t('health.medications.detailTitle')}
      actions={<EditButton onPress={() => navigation.navigate('MedicationForm', { id })} />}
    >
      <QueryContent query={query}>
        {(logs) => (
          <RecordList
            header={
              <>
                <Stack gap="xs">
                  <Typography variant="title" selectable>
                    {name}
                  </Typography>
                  <Typography tone="secondaryText">
                    {joinDetails(dosage, describeSchedule(doseTimes, environment))}
                  </Typography>
                </Stack>
                <RowGroup>{personId !== null && <PatientRow personId={personId} />}</RowGroup>
                <NotesCard text={notes} />
                <TodayDoses medication={record} logs={logs} />
              </>
            }
            sections={[
              { key: 'log', ...logTitle, items: isWholeLogShown ? logs : logs.slice(0, RECENT_LOG_COUNT) },
            ]}
            getKey={(log) => log.id}
            renderItem={(log) => <DoseLogRow dose={log} />}
            empty={
              <Section {...logTitle}>
                <InlineNotice message={t('health.doses.none')} />
              </Section>
            }
            footer={
              <>
                {!isWholeLogShown && logs.length > RECENT_LOG_COUNT && (
                  <Button
                    label={t('health.doses.showAll')}
                    variant="muted"
                    onPress={() => setIsWholeLogShown(true)}
                  />
                )}
                <DeleteButton record={record} {...describeDeletion(record, t)} />
              </>
            }
            onEndReached={isWholeLogShown ? query.loadMore : undefined}
          />
        )}
      </QueryContent>
    </Page>
  );
}
