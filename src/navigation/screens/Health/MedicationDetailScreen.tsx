import { useNavigation } from '@react-navigation/native';

import { describeDeletion } from '../../../components/Health/describeDeletion';
import { DoseLogRow, TodayDoses } from '../../../components/Health/DoseRows';
import { PatientRow } from '../../../components/Health/PatientRow';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Button } from '../../../components/UI/Button';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { Stack } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import { listDoseLogs } from '../../../domain/areas/health/healthViews';
import { describeSchedule } from '../../../domain/areas/health/schema';
import { useCollapsedList } from '../../../hooks/useCollapsedList';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { joinDetails } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

export function MedicationDetailScreen({ record }: DetailProps<'medication'>) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const { id, name, dosage, doseTimes, personId, notes } = record;
  const query = usePagedQuery(['health', 'doseLogs', id], (context, page) => listDoseLogs(context, id, page));
  const doseLog = useCollapsedList(query);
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
            sections={[{ key: 'log', ...logTitle, items: doseLog.items }]}
            getKey={(log) => log.id}
            renderItem={(log) => <DoseLogRow dose={log} />}
            empty={
              <Section {...logTitle}>
                <RowGroup>
                  <Row title={t('health.doses.none')} titleTone="secondaryText" />
                </RowGroup>
              </Section>
            }
            footer={
              <>
                {doseLog.action && <Button variant="muted" {...doseLog.action} />}
                <DeleteButton record={record} {...describeDeletion(record, t)} />
              </>
            }
            onEndReached={doseLog.onEndReached}
          />
        )}
      </QueryContent>
    </Page>
  );
}
