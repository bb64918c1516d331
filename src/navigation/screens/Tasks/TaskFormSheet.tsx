import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField, TimeField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { RecordField } from '../../../components/Form/RecordField';
import { TextField } from '../../../components/Form/TextField';
import { saveTask, type Task } from '../../../domain/areas/tasks/commands';
import { taskSchema } from '../../../domain/areas/tasks/schema';
import { REPEAT_RULES } from '../../../domain/dates/recurrence';
import { dismissInsight } from '../../../domain/insights/loadInsights';
import type { RecordChange } from '../../../domain/records/changes';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

/** An insight whose suggested task is saved has been acted on. */
function dismissSourceInsight(params: RouteParams['TaskForm']): RecordChange[] {
  const date = readDateParameter(params?.insightDate);
  return params?.insightKey && date ? dismissInsight({ key: params.insightKey, date }) : [];
}

function TaskForm({ task, params }: { task: Task | undefined; params: RouteParams['TaskForm'] }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(task?.id);
  const form = useRecordForm(
    taskSchema,
    task ?? {
      title: params?.title ?? '',
      notes: '',
      dueDate: readDateParameter(params?.dueDate),
      dueTime: null,
      repeat: 'none',
      projectId: params?.projectId ?? null,
      personId: params?.personId ?? null,
    },
  );
  const { control } = form;
  const [dueDate, dueTime, repeat] = useWatch({ control, name: ['dueDate', 'dueTime', 'repeat'] });
  const isScheduled = Boolean(dueDate ?? dueTime) || repeat !== 'none';

  return (
    <FormSheet
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      onSubmit={(fields) =>
        commitChanges(async (context) => [
          ...(await saveTask(context, id, fields)),
          ...dismissSourceInsight(params),
        ])
      }
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!task} />
      <DateField control={control} name="dueDate" label={t('fields.dueDate')} isOptional />
      {isScheduled && (
        <>
          <TimeField control={control} name="dueTime" label={t('fields.time')} isOptional />
          <ChoiceField
            control={control}
            name="repeat"
            label={t('fields.repeat')}
            variant="picker"
            options={REPEAT_RULES}
            getLabel={(rule) => t(`repeat.${rule}`)}
          />
        </>
      )}
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
      <RecordField
        control={control}
        name="projectId"
        label={t('fields.project')}
        collection="project"
        filter={{ isActive: true }}
      />
      <RecordField control={control} name="personId" label={t('fields.person')} collection="person" />
    </FormSheet>
  );
}

export function TaskFormSheet({ route }: RouteProps<'TaskForm'>) {
  return (
    <EditedRecord collection="task" id={route.params?.id}>
      {(task) => <TaskForm task={task} params={route.params} />}
    </EditedRecord>
  );
}
