import { useMemo, type ReactNode } from 'react';

import { describeSkippedRow, isPartlyImported, type SkippedRow } from '../../domain/imports/importErrors';
import type { ImportBatch, ImportPlan, NewRecord } from '../../domain/imports/importTypes';
import { useEnvironment } from '../../hooks/useEnvironment';
import { joinDetails } from '../../utils/text';
import { ExplanationRow } from '../UI/ExplanationRow';
import { RecordList } from '../UI/RecordList';
import { Row } from '../UI/Row';
import { NewRecordRow } from './NewRecordRow';

type PlanItem = NewRecord | (SkippedRow & { id: string });

function SkippedItem({ row, kind }: { row: SkippedRow; kind: ImportBatch['kind'] }) {
  const { t } = useEnvironment();
  const { rowNumber, title, reason } = row;
  const position = t(kind === 'people' ? 'imports.preview.contact' : 'imports.preview.row', { rowNumber });
  return reason === 'duplicate' ? (
    <Row icon="checkmark-outline" title={title ?? position} />
  ) : (
    <ExplanationRow
      icon="alert-circle-outline"
      iconTone="warning"
      title={joinDetails(position, title)}
      text={describeSkippedRow(t, row)}
    />
  );
}

export interface ImportPlanListProps {
  kind: ImportBatch['kind'];
  plan: ImportPlan;
  isImported: boolean;
  header: ReactNode;
}

/** The problems come first, so that a long list of new records cannot hide them. */
export function ImportPlanList({ kind, plan, isImported, header }: ImportPlanListProps) {
  const { t, formatter } = useEnvironment();
  const skippedItems = useMemo(
    () => plan.skippedRows.map((row, index) => ({ ...row, id: String(index) })),
    [plan],
  );
  const groups = [
    {
      key: 'skipped',
      items: skippedItems.filter((row) => row.reason !== 'duplicate' && !isPartlyImported(row)),
    },
    { key: 'partial', items: skippedItems.filter(isPartlyImported) },
    { key: isImported ? 'added' : 'new', items: plan.newRecords },
    { key: 'duplicate', items: skippedItems.filter(({ reason }) => reason === 'duplicate') },
  ] as const;
  return (
    <RecordList<PlanItem>
      header={header}
      sections={groups.map(({ key, items }) => ({
        key,
        items,
        title: t(`imports.preview.${key}Section`),
        detail: formatter.formatNumber(items.length),
      }))}
      getKey={({ id }) => id}
      renderItem={(item) =>
        'reason' in item ? <SkippedItem row={item} kind={kind} /> : <NewRecordRow record={item} />
      }
    />
  );
}
