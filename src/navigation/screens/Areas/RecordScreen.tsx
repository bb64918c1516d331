import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import type { QueryContext } from '../../../domain/context';
import {
  getCollectionDefinition,
  isCollectionName,
  toReference,
  type AnyRecord,
} from '../../../domain/records/collections';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useOnScreenRecord } from '../../../hooks/useOnScreenRecord';
import { areaViews } from '../../areaViews';
import type { DetailScreens, RouteParams, RouteProps } from '../../routeDefinition';
import { MissingPage } from './MissingPage';

const detailScreens: DetailScreens = Object.assign(
  {},
  ...Object.values(areaViews).map((view) => view.detailScreens),
);

interface DisplayedRecord {
  record: AnyRecord;
  child?: AnyRecord;
}

/** The record itself, or its parent when only the parent has a detail screen. */
async function loadDisplayedRecord(
  { reader }: QueryContext,
  collection: string,
  id: string,
): Promise<DisplayedRecord | null> {
  const record = isCollectionName(collection) ? await reader.getRecord(collection, id) : null;
  if (!record || detailScreens[record.collection]) return record && { record };
  const { parentId } = getCollectionDefinition(record.collection).getIndexValues(record);
  const [parent] = parentId ? await reader.getRecords([parentId]) : [];
  return parent ? { record: parent, child: record } : { record };
}

function RecordDetail({ record, child }: DisplayedRecord) {
  useOnScreenRecord(record);
  const Detail = detailScreens[record.collection] as ComponentType<DisplayedRecord> | undefined;
  if (Detail) return <Detail record={record} child={child} />;
  const { area } = getCollectionDefinition(record.collection);
  if (!area) return <MissingPage />;
  const { Screen } = areaViews[area];
  return <Screen />;
}

export function RecordPane({ collection, id, child }: RouteParams['Record'] & { child?: AnyRecord }) {
  const { t } = useTranslation();
  const query = useDataQuery(['record', collection, id], (context) =>
    loadDisplayedRecord(context, collection, id),
  );
  // A screen that is sliding away after its record was deleted keeps showing that record.
  const isFocused = useIsFocused();
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);
  const record = (query.data ?? (isFocused ? null : lastData))?.record;

  // The parent gets a pane of its own, which stays when the child is deleted from it.
  if (lastData?.child?.id === id) {
    return <RecordPane key={id} {...toReference(lastData.record)} child={lastData.child} />;
  }
  if (record) return <RecordDetail key={record.id} record={record} child={child} />;
  if (query.data === null) return <MissingPage />;
  // Untitled while it loads, because the detail's own title would replace the area's at once.
  const area = query.isError && isCollectionName(collection) && getCollectionDefinition(collection).area;
  return (
    <Page title={area ? t(`areas.${area}`) : undefined}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Page>
  );
}

export function RecordScreen({ route }: RouteProps<'Record'>) {
  return <RecordPane {...route.params} />;
}
