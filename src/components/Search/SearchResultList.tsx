import { memo } from 'react';

import { searchAreas } from '../../domain/search/searchAreas';
import { filterCalendarEntries, loadCalendarEntries } from '../../domain/search/searchCalendar';
import { searchRecords, type SearchResults } from '../../domain/search/searchRecords';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Button } from '../UI/Button';
import { InlineNotice } from '../UI/InlineNotice';
import { Notice } from '../UI/Notice';
import { QueryContent } from '../UI/QueryContent';
import { RecordList } from '../UI/RecordList';
import { SearchResultRow, type SearchResult } from './SearchResultRow';

const SHOW_MORE_COUNT = 100;

interface SearchRequest {
  text: string;
  limit: number;
}

export interface SearchResultListProps {
  request: SearchRequest;
  onChangeRequest(request: SearchRequest): void;
}

export const SearchResultList = memo(function SearchResultList({
  request: { text, limit },
  onChangeRequest,
}: SearchResultListProps) {
  const environment = useEnvironment();
  const { t } = environment;
  // The results carry their own text, because the previous ones stay in view while the next load.
  const query = useDataQuery(['search', text, limit], async (context) => ({
    ...(await searchRecords(context, text, limit)),
    searchedText: text.trim(),
  }));
  // A separate query, so that a keystroke never waits for the device's calendar.
  const { data: calendarEntries = [] } = useDataQuery(['searchCalendar'], loadCalendarEntries);

  function renderEmpty(searchedText: string) {
    return searchedText === '' ? (
      <Notice icon="search-outline" title={t('search.promptTitle')} message={t('search.promptMessage')} />
    ) : (
      <Notice
        icon="search-outline"
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage', { query: searchedText })}
      />
    );
  }

  function renderResults(results: SearchResults & { searchedText: string }) {
    const { groups, termGroups, isCorrected, hasMore, searchedText } = results;
    const calendarMatches = filterCalendarEntries(calendarEntries, termGroups);
    const calendarGroup = { area: 'calendar' as const, hits: calendarMatches.slice(0, limit) };
    // Corrections come from the records, so the calendar may be the only match for the word as typed.
    const orderedGroups = isCorrected ? [calendarGroup, ...groups] : [...groups, calendarGroup];
    return (
      <RecordList<SearchResult>
        key={searchedText}
        sections={[
          { key: 'areas', title: t('tabs.areas'), items: searchAreas(environment, searchedText) },
          ...orderedGroups.map(({ area, hits }) => ({ key: area, title: t(`areas.${area}`), items: hits })),
        ]}
        getKey={(result) => ('record' in result ? result.record.id : result.key)}
        renderItem={(result) => <SearchResultRow result={result} terms={termGroups.flat()} />}
        header={
          isCorrected &&
          groups.length > 0 && <InlineNotice message={t('search.corrected', { query: searchedText })} />
        }
        footer={
          (hasMore || calendarMatches.length > limit) && (
            <Button
              variant="outlined"
              label={t('search.showMore')}
              onPress={() => onChangeRequest({ text, limit: limit + SHOW_MORE_COUNT })}
            />
          )
        }
        empty={renderEmpty(searchedText)}
      />
    );
  }

  return (
    <QueryContent query={query} variant="rows">
      {renderResults}
    </QueryContent>
  );
});
