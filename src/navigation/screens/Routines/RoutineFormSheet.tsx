import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import type { Routine } from '../../../domain/areas/routines/commands';
import { ROUTINE_SCHEDULES, routineSchema } from '../../../domain/areas/routines/schema';
import { putRecord } from '../../../domain/records/changes';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function RoutineForm({
  routine,
  params,
}: {
  routine: Routine | undefined;
  params: RouteParams['RoutineForm'];
}) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(routine?.id);
  const form = useRecordForm(
    routineSchema,
    routine ?? {
      title: params?.title ?? '',
      schedule: readChoiceParameter(params?.schedule, ROUTINE_SCHEDULES) ?? 'daily',
    },
  );
  return (
    <FormSheet
      title={t(routine ? 'routines.edit' : 'routines.new')}
      form={form}
      onSubmit={(fields) => commitChanges([putRecord('routine', id, fields)])}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('fields.title')}
        placeholder={t('routines.titlePlaceholder')}
        autoFocus={!routine}
      />
      <ChoiceField
        control={form.control}
        name="schedule"
        label={t('routines.schedule')}
        options={ROUTINE_SCHEDULES}
        getLabel={(schedule) => t(`routines.schedules.${schedule}`)}
      />
    </FormSheet>
  );
}

export function RoutineFormSheet({ route }: RouteProps<'RoutineForm'>) {
  return (
    <EditedRecord collection="routine" id={route.params?.id}>
      {(routine) => <RoutineForm routine={routine} params={route.params} />}
    </EditedRecord>
  );
}
