import { describeLastContact, type ContactStatus } from '../../domain/areas/people/contact';
import { describeOccurrence, type PersonDateOccurrence } from '../../domain/areas/people/personDates';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { agendaIcons } from '../../theme/icons';
import { joinDetails } from '../../utils/text';
import { RowAction } from '../Records/RowAction';
import { IconTile } from '../UI/IconTile';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { PersonAvatar } from './PersonAvatar';
import { getPersonDeletionText, useLogInteraction } from './personActions';

export const PersonRow = memoByValue(function PersonRow({ status }: { status: ContactStatus }) {
  const environment = useEnvironment();
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const { person, lastContactDate, overdueDayCount } = status;
  const isDue = overdueDayCount !== null;
  return (
    <SwipeActions onDelete={() => deleteRecord(person, getPersonDeletionText(environment, person))}>
      <Row
        image={<PersonAvatar name={person.name} />}
        title={person.name}
        subtitle={joinDetails(
          person.isFamily && environment.t('people.family'),
          (isDue || lastContactDate !== null) && describeLastContact(environment, status),
        )}
        subtitleTone={isDue ? 'warning' : undefined}
        hasChevron
        onPress={() => openRecord(person)}
      />
    </SwipeActions>
  );
});

export const ReconnectRow = memoByValue(function ReconnectRow({ status }: { status: ContactStatus }) {
  const environment = useEnvironment();
  const { t } = environment;
  const openRecord = useOpenRecord();
  const logContact = useLogInteraction();
  const { person } = status;
  return (
    <Row
      image={<PersonAvatar name={person.name} />}
      title={person.name}
      subtitle={describeLastContact(environment, status)}
      onPress={() => openRecord(person)}
      trailingControl={
        <RowAction
          label={t('people.logCallShort')}
          accessibilityLabel={t('people.logCallWith', { name: person.name })}
          icon="checkmark"
          onPress={() => logContact(person, 'call')}
        />
      }
    />
  );
});

export function UpcomingDateRow({ occurrence }: { occurrence: PersonDateOccurrence }) {
  const environment = useEnvironment();
  const { formatter } = environment;
  const openRecord = useOpenRecord();
  return (
    <Row
      image={<IconTile area="people" icon={agendaIcons[occurrence.kind]} size={36} />}
      title={describeOccurrence(environment, occurrence)}
      subtitle={joinDetails(
        formatter.formatDate(occurrence.date, 'weekdayShort'),
        formatter.formatDayDistance(occurrence.date),
      )}
      onPress={() => openRecord(occurrence.person)}
    />
  );
}
