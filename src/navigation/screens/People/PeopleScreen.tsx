import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow, ReconnectRow, UpcomingDateRow } from '../../../components/People/PersonRows';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { Button } from '../../../components/UI/Button';
import { Notice } from '../../../components/UI/Notice';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SearchField } from '../../../components/UI/SearchField';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import type { ContactStatus } from '../../../domain/areas/people/contact';
import type { PersonDateOccurrence } from '../../../domain/areas/people/personDates';
import { listPeople, loadPeopleOverview } from '../../../domain/areas/people/queries';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { capitalizeText } from '../../../utils/text';
import { readChoiceParameter } from '../../linkParameters';
import type { AreaScreenProps } from '../../routeDefinition';

const SECTIONS = ['everyone', 'dates', 'reconnect'] as const;

function PeopleList({ nameQuery }: { nameQuery: string }) {
  const { t } = useTranslation();
  const query = usePagedQuery(['people', 'list', nameQuery], (context, page) =>
    listPeople(context, page, nameQuery),
  );
  return (
    <QueryContent query={query} variant="rows">
      {(statuses) => (
        <RecordList
          sections={[{ key: 'everyone', items: statuses }]}
          getKey={({ person }) => person.id}
          renderItem={(status) => <PersonRow status={status} />}
          empty={
            <Notice icon="search-outline" title={t('people.noMatchTitle')} message={t('people.noMatch')} />
          }
          onEndReached={query.loadMore}
        />
      )}
    </QueryContent>
  );
}

function UpcomingDateList({ occurrences }: { occurrences: PersonDateOccurrence[] }) {
  const { t, formatter } = useEnvironment();
  return (
    <RecordList
      sections={groupIntoSections(occurrences, ({ date }) =>
        capitalizeText(formatter.formatDate(date, 'monthWithYear')),
      )}
      getKey={({ key }) => key}
      renderItem={(occurrence) => <UpcomingDateRow occurrence={occurrence} />}
      empty={<Notice area="people" icon="gift-outline" message={t('people.empty.dates')} />}
    />
  );
}

function ReconnectList({ statuses }: { statuses: ContactStatus[] }) {
  const { t } = useTranslation();
  return (
    <RecordList
      sections={[
        {
          key: 'reconnect',
          title: t('people.timeToReconnect'),
          detail: String(statuses.length),
          items: statuses,
        },
      ]}
      getKey={({ person }) => person.id}
      renderItem={(status) => <ReconnectRow status={status} />}
      empty={
        <Notice
          area="people"
          icon="checkmark-done-outline"
          title={t('people.allInTouch')}
          message={t('people.empty.reconnect')}
        />
      }
    />
  );
}

export function PeopleScreen({ section: initialSection }: AreaScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState(readChoiceParameter(initialSection, SECTIONS) ?? 'everyone');
  const [nameQuery, setNameQuery] = useState('');
  const query = useDataQuery(['people', 'overview'], loadPeopleOverview);
  const addAction = { label: t('people.add'), onPress: () => navigation.navigate('PersonForm') };

  const toolbar = (
    <>
      <SegmentedControl
        accessibilityLabel={t('areas.people')}
        options={SECTIONS}
        value={section}
        getLabel={(name) => t(`people.sections.${name}`)}
        onChange={setSection}
      />
      {section === 'everyone' && (
        <SearchField placeholder={t('people.search')} value={nameQuery} onChangeText={setNameQuery} />
      )}
    </>
  );

  return (
    <Page
      title={t('areas.people')}
      actions={<AddButton {...addAction} />}
      toolbar={query.data?.personCount !== 0 && toolbar}
    >
      <QueryContent query={query} variant="rows">
        {({ personCount, upcomingDates, reconnects }) => {
          if (personCount === 0)
            return (
              <PageScroll>
                <Notice area="people" message={t('people.empty.everyone')} action={addAction}>
                  <Button
                    label={t('imports.importContacts')}
                    variant="muted"
                    onPress={() => navigation.navigate('Import')}
                  />
                </Notice>
              </PageScroll>
            );
          if (section === 'dates') return <UpcomingDateList occurrences={upcomingDates} />;
          if (section === 'reconnect') return <ReconnectList statuses={reconnects} />;
          return <PeopleList nameQuery={nameQuery} />;
        }}
      </QueryContent>
    </Page>
  );
}
