import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeRecord, type AnyRecord, type CollectionName } from '../../domain/records/collections';
import type { RecordFilter } from '../../domain/records/recordReader';
import { useDataQuery } from '../../hooks/useDataQuery';
import { LoadFailure } from '../UI/QueryContent';
import { ChoiceField } from './ChoiceFields';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface RecordFieldProps<
  Values extends FieldValues,
  Output,
  Name extends CollectionName,
> extends FieldProps<Values, Output> {
  collection: Name;
  filter?: RecordFilter<Name>;
  /** The label of the null choice. Defaults to "None". */
  noneLabel?: string;
}

/** Holds the ID of a linked record, or null. It is hidden while there is nothing to link to. */
export function RecordField<Values extends FieldValues, Output, Name extends CollectionName>({
  collection,
  filter,
  noneLabel,
  ...fieldProps
}: RecordFieldProps<Values, Output, Name>) {
  const { t } = useTranslation();
  // The record that is already linked stays a choice even when `filter` excludes it.
  const [initialId] = useState<unknown>(useWatch({ control: fieldProps.control, name: fieldProps.name }));
  const query = useDataQuery(['recordChoices', collection, filter, initialId], async (context) => {
    const linkedRecords = typeof initialId === 'string' ? await context.reader.getRecords([initialId]) : [];
    const records = [
      ...linkedRecords,
      ...((await context.reader.listRecords(collection, filter)) as AnyRecord[]),
    ];
    return records.map((record) => [record.id, describeRecord(record, context)?.title ?? ''] as const);
  });
  if (query.isError) {
    return (
      <FieldFrame label={fieldProps.label}>
        <LoadFailure variant="inline" onRetry={() => query.refetch()} />
      </FieldFrame>
    );
  }
  const titles = new Map(query.data);
  if (titles.size === 0) return null;
  return (
    <ChoiceField
      {...fieldProps}
      variant="picker"
      options={[null, ...titles.keys()]}
      getLabel={(id) =>
        id === null ? (noneLabel ?? t('common.none')) : (titles.get(id) ?? t('record.deleted'))
      }
    />
  );
}
