import { useTranslation } from 'react-i18next';

import { saveVehicleLog } from '../../../domain/areas/garage/commands';
import type { LogCollection, VehicleLog } from '../../../domain/areas/garage/logs';
import type { InputOf } from '../../../domain/records/collections';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';

/** The title, saving and deletion of a log's `FormSheet`. */
export function useLogSheetProps<Name extends LogCollection>(collection: Name, log: VehicleLog | undefined) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const id = useRecordId(log?.id);
  const logCollection: LogCollection = collection;
  return {
    title: t(`garage.${logCollection}.${log ? 'edit' : 'add'}`),
    onSubmit: (fields: InputOf<Name> & InputOf<'mileageLog'>) =>
      commitChanges((context) => saveVehicleLog(context, collection, id, fields)),
    onDelete: log && (() => deleteRecord(log, { message: t('garage.logDeleted') })),
  };
}
