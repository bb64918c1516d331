import { useTranslation } from 'react-i18next';

import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { useLeaveScreen } from '../../hooks/useSplitView';
import type englishCore from '../../locales/en/core.json';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

interface DeleteButtonProps extends DeletionText {
  record: { collection: keyof typeof englishCore.record.delete; id: string };
}

/**
 * The last row of a detail screen. It deletes the record with Undo and leaves the screen. The label
 * names the record's kind, because the row often follows a list of other records.
 */
export function DeleteButton({ record, ...text }: DeleteButtonProps) {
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
        title={t(`record.delete.${record.collection}`)}
        titleTone="danger"
        onPress={() => void deleteAndLeave()}
      />
    </RowGroup>
  );
}
