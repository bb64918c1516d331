import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../../domain/records/collections';
import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { useLeaveScreen } from '../../hooks/useSplitView';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

/** The last row of a detail screen. It deletes the record with Undo and leaves the screen. */
export function DeleteButton({ record, ...text }: { record: RecordReference } & DeletionText) {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  const deleteRecord = useDeleteRecord();

  async function deleteAndLeave() {
    if (await deleteRecord(record, text)) leaveScreen();
  }

  return (
    <RowGroup>
      <Row
        icon="trash-outline"
        title={t('common.delete')}
        titleTone="danger"
        onPress={() => void deleteAndLeave()}
      />
    </RowGroup>
  );
}
