import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultRow } from '../../../components/Search/SearchResultRow';
import { Button } from '../../../components/UI/Button';
import { InlineNotice } from '../../../components/UI/InlineNotice';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SearchField } from '../../../components/UI/SearchField';
import { SEARCH_PAGE_SIZE, searchRecords } from '../../../domain/search/searchRecords';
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
      <QueryContent query={query}>
        {({ groups, terms, isCorrected, hasMore, searchedText }) => (
          <RecordList
            key={searchedText}
            sections={groups.map(({ area, hits }) => ({ key: area, title: t(`areas.${area}`), items: hits }))}
            getKey={(hit) => hit.record.id}
            renderItem={(hit) => <SearchResultRow hit={hit} terms={terms} />}
            header={
              isCorrected &&
              groups.length > 0 && <InlineNotice message={t('search.corrected', { query: searchedText })} />
            }
            footer={
              hasMore && (
                <Button
                  variant="outlined"
                  label={t('search.showMore')}
                  onPress={() => setRequest({ text, limit: limit + SHOW_MORE_COUNT })}
                />
              )
            }
            empty={renderEmpty(searchedText)}
          />
        )}
      </QueryContent>
    </Page>
  );
}
