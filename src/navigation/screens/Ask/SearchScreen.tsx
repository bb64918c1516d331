import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultRow, type SearchResult } from '../../../components/Search/SearchResultRow';
import { Button } from '../../../components/UI/Button';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SearchField } from '../../../components/UI/SearchField';
import { filterCalendarEntries, loadCalendarEntries } from '../../../domain/search/searchCalendar';
import { SEARCH_PAGE_SIZE, searchRecords, type SearchResults } from '../../../domain/search/searchRecords';
import { useDataQuery } from '../../../hooks/useDataQuery';

const SHOW_MORE_COUNT = 100;

export function SearchScreen() {
  const { t } = useTranslation();
  const [{ text, limit }, setRequest] = useState({ text: '', limit: SEARCH_PAGE_SIZE });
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
        sections={orderedGroups.map(({ area, hits }) => ({
          key: area,
          title: t(`areas.${area}`),
          items: hits,
        }))}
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
              onPress={() => setRequest({ text, limit: limit + SHOW_MORE_COUNT })}
            />
          )
        }
        empty={renderEmpty(searchedText)}
      />
    );
  }

  return (
    <Page
      title={t('common.search')}
      toolbar={
        <SearchField
          autoFocus
          placeholder={t('areasTab.search')}
          value={text}
          onChangeText={(nextText) => setRequest({ text: nextText, limit: SEARCH_PAGE_SIZE })}
        />
      }
    >
      <QueryContent query={query}>{renderResults}</QueryContent>
    </Page>
  );
}
