import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../../domain/records/collections';
import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

/** The last row of a detail screen. It deletes the record with Undo and leaves the screen. */
export function DeleteButton({ record, ...text }: { record: RecordReference } & DeletionText) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  async function deleteAndLeave() {
    if (await deleteRecord(record, text)) navigation.goBack();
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
