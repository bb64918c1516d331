import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatAnnualDate } from '../../domain/areas/people/annualDate';
import type { Interaction, Person } from '../../domain/areas/people/commands';
import { listUpcomingDates } from '../../domain/areas/people/personDates';
import { listPersonTasks } from '../../domain/areas/people/queries';
import { describeRecord } from '../../domain/records/collections';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { agendaIcons } from '../../theme/icons';
import { joinDetails } from '../../utils/text';
import { OpenTaskRow } from '../Tasks/TaskRow';
import { QueryContent } from '../UI/QueryContent';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { SwipeActions } from '../UI/SwipeActions';
import { CallButton } from './CallButton';
import { interactionIcons } from './interactionIcons';

export function PersonDatesSection({ person }: { person: Person }) {
  const { t, formatter, today } = useEnvironment();
  const occurrences = listUpcomingDates([person], today);
  if (occurrences.length === 0) return null;
  return (
    <Section title={t('people.sections.dates')}>
      <RowGroup>
        {occurrences.map(({ key, kind, label, annualDate, date, yearCount }) => (
          <Row
            key={key}
            area="people"
            icon={agendaIcons[kind]}
            title={kind === 'birthday' ? t('people.birthday') : label}
            subtitle={joinDetails(
              formatAnnualDate(formatter, annualDate),
              yearCount
                ? t(kind === 'birthday' ? 'people.turns' : 'people.yearCount', { count: yearCount })
                : null,
            )}
            detail={formatter.formatDayDistance(date)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PersonTasksSection({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDataQuery(['personTasks', person.id], (context) => listPersonTasks(context, person.id));
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('tasks.add'),
    onPress: () => navigation.navigate('TaskForm', { personId: person.id }),
  };
  return (
    <Section title={t('people.openTasks')} action={addAction}>
      <QueryContent query={query} variant="inline">
        {(tasks) => (
          <RowGroup>
            {tasks.length === 0 && <Row title={t('people.noOpenTasks')} titleTone="secondaryText" />}
            {tasks.map((task) => (
              <OpenTaskRow key={task.id} task={task} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

/** The phone number and the reconnect interval. */
export function PersonContactDetails({ person: { phone, reconnectEveryDays } }: { person: Person }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {phone !== '' && (
        <Row
          area="people"
          icon="call-outline"
          title={phone}
          trailingControl={<CallButton phoneNumber={phone} />}
        />
      )}
      {reconnectEveryDays !== null && (
        <Row
          area="people"
          icon="repeat-outline"
          title={t('people.reconnectInterval', { count: reconnectEveryDays })}
        />
      )}
    </RowGroup>
  );
}

export function InteractionRow({ interaction }: { interaction: Interaction }) {
  const environment = useEnvironment();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const description = describeRecord(interaction, environment);
  if (!description) return null;
  return (
    <SwipeActions
      onDelete={() => deleteRecord(interaction, { message: environment.t('people.interactionDeleted') })}
    >
      <Row
        {...description}
        area="people"
        icon={interactionIcons[interaction.type]}
        onPress={() => navigation.navigate('InteractionForm', { id: interaction.id })}
      />
    </SwipeActions>
  );
}
