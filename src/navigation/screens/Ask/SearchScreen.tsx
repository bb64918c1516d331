import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultList } from '../../../components/Search/SearchResultList';
import { Page } from '../../../components/UI/Page';
import { SearchField } from '../../../components/UI/SearchField';
import { SEARCH_PAGE_SIZE } from '../../../domain/search/searchRecords';

export function SearchScreen() {
  const { t } = useTranslation();
  const [request, setRequest] = useState({ text: '', limit: SEARCH_PAGE_SIZE });
  // Deferred, so that a typed letter appears before its results are rendered.
  const deferredRequest = useDeferredValue(request);
  return (
    <Page
      title={t('common.search')}
      toolbar={
        <SearchField
          autoFocus
          placeholder={t('areasTab.search')}
          value={request.text}
          onChangeText={(text) => setRequest({ text, limit: SEARCH_PAGE_SIZE })}
        />
      }
    >
      <SearchResultList request={deferredRequest} onChangeRequest={setRequest} />
    </Page>
  );
}
