import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName, RecordOf } from '../../domain/records/collections';
import { useRuntime } from '../../hooks/useRuntime';
import { InlineNotice } from '../UI/InlineNotice';
import { SheetPanel } from '../UI/SheetPanel';
import { PendingSheet } from './PendingSheet';

export interface EditedRecordProps<Name extends CollectionName> {
  collection: Name;
  /** Undefined for a new record; `children` then receives undefined. */
  id: string | undefined;
  children(record: RecordOf<Name> | undefined): ReactNode;
}

/** Loads a record once, before its form mounts. Later changes to the record never reset the form. */
export function EditedRecord<Name extends CollectionName>({
  collection,
  id,
  children,
}: EditedRecordProps<Name>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { repository } = useRuntime();
  const query = useQuery({
    queryKey: ['editedRecord', collection, id],
    queryFn: () => (id === undefined ? null : repository.reader.getRecord(collection, id)),
    gcTime: 0,
    staleTime: 'static',
  });

  if (id === undefined) return children(undefined);
  if (query.data === undefined) return <PendingSheet query={query} />;
  if (query.data) return children(query.data);
  return (
    <SheetPanel title={t('record.missingTitle')} onClose={navigation.goBack}>
      <InlineNotice message={t('record.missingMessage')} />
    </SheetPanel>
  );
}
