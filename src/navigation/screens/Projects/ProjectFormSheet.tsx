import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import type { Project } from '../../../domain/areas/projects/queries';
import { PROJECT_STATUSES, projectSchema } from '../../../domain/areas/projects/schema';
import { putRecord } from '../../../domain/records/changes';
import { useOpenRecord } from '../../../hooks/useOpenDestination';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function ProjectForm({
  project,
  params,
}: {
  project: Project | undefined;
  params: RouteParams['ProjectForm'];
}) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const openRecord = useOpenRecord();
  const id = useRecordId(project?.id);
  const form = useRecordForm(
    projectSchema,
    project ?? {
      title: params?.title ?? '',
      status: 'active',
      dueDate: readDateParameter(params?.dueDate),
      body: '',
    },
  );
  const { control } = form;
  return (
    <FormSheet
      title={t(project ? 'projects.edit' : 'projects.new')}
      form={form}
      onSubmit={(fields) => commitChanges([putRecord('project', id, fields)])}
      onSaved={project ? undefined : () => openRecord({ collection: 'project', id })}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!project} />
      <ChoiceField
        control={control}
        name="status"
        label={t('fields.status')}
        options={PROJECT_STATUSES}
        getLabel={(status) => t(`projects.statuses.${status}`)}
      />
      <DateField control={control} name="dueDate" label={t('fields.dueDate')} isOptional />
      <TextField control={control} name="body" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function ProjectFormSheet({ route }: RouteProps<'ProjectForm'>) {
  return (
    <EditedRecord collection="project" id={route.params?.id}>
      {(project) => <ProjectForm project={project} params={route.params} />}
    </EditedRecord>
  );
}
