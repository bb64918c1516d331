import { useNavigation } from '@react-navigation/native';

import { PersonProfile } from '../../../components/People/PersonProfile';
import {
  InteractionRow,
  PersonContactDetails,
  PersonDatesSection,
  PersonTasksSection,
} from '../../../components/People/PersonSections';
import { getPersonDeletionText } from '../../../components/People/personActions';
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
import { listInteractions } from '../../../domain/areas/people/contact';
import { useCollapsedList } from '../../../hooks/useCollapsedList';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

export function PersonDetailScreen({ record: person }: DetailProps<'person'>) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const query = usePagedQuery(['interactions', person.id], (context, page) =>
    listInteractions(context, person.id, page),
  );
  const history = useCollapsedList(query);
  const historyTitle = {
    title: t('people.history'),
    action: {
      label: t('common.add'),
      accessibilityLabel: t('people.newInteraction'),
      onPress: () => navigation.navigate('InteractionForm', { personId: person.id }),
    },
  };

  return (
    <Page actions={<EditButton onPress={() => navigation.navigate('PersonForm', { id: person.id })} />}>
      <QueryContent query={query}>
        {() => (
          <RecordList
            header={
              <>
                <PersonProfile person={person} />
                <NotesCard text={person.notes} />
                <PersonContactDetails person={person} />
                <PersonDatesSection person={person} />
                <PersonTasksSection person={person} />
              </>
            }
            sections={[{ key: 'history', ...historyTitle, items: history.items }]}
            getKey={(interaction) => interaction.id}
            renderItem={(interaction) => <InteractionRow interaction={interaction} />}
            empty={
              <Section {...historyTitle}>
                <RowGroup>
                  <Row title={t('people.noHistory')} titleTone="secondaryText" />
                </RowGroup>
              </Section>
            }
            footer={
              <>
                {history.action && <Button variant="muted" {...history.action} />}
                <DeleteButton record={person} {...getPersonDeletionText(environment, person)} />
              </>
            }
            onEndReached={history.onEndReached}
          />
        )}
      </QueryContent>
    </Page>
  );
}
