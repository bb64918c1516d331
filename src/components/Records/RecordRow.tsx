import { describeRecord, getCollectionDefinition, type AnyRecord } from '../../domain/records/collections';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { Row } from '../UI/Row';

/** A link to a record of any collection. */
export function RecordRow({ record }: { record: AnyRecord }) {
  const description = describeRecord(record, useEnvironment());
  const openRecord = useOpenRecord();
  if (!description) return null;
  const area = getCollectionDefinition(record.collection).area ?? undefined;
  return <Row {...description} area={area} hasChevron onPress={() => openRecord(record)} />;
}
