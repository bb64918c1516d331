import { useNavigation } from '@react-navigation/native';

import { DateRangeRow } from '../../../components/Agenda/DateRangeRow';
import { describeDeletion } from '../../../components/Health/describeDeletion';
import { PatientRow } from '../../../components/Health/PatientRow';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Typography } from '../../../components/UI/Typography';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

export function AppointmentDetailScreen({ record }: DetailProps<'appointment'>) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const { id, name, date, time, location, personId, notes } = record;
  return (
    <Page
      title={t('health.appointments.detailTitle')}
      actions={<EditButton onPress={() => navigation.navigate('AppointmentForm', { id })} />}
    >
      <PageScroll>
        <Typography variant="title" selectable>
          {name}
        </Typography>
        <RowGroup>
          <DateRangeRow area="health" range={{ from: date, to: date }} />
          {time !== null && <Row area="health" icon="time-outline" title={formatter.formatTime(time)} />}
          {location !== '' && <Row area="health" icon="location-outline" title={location} />}
          {personId !== null && <PatientRow personId={personId} />}
        </RowGroup>
        <NotesCard text={notes} />
        <DeleteButton record={record} {...describeDeletion(record, t)} />
      </PageScroll>
    </Page>
  );
}
