import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { RecordField } from '../../../components/Form/RecordField';
import { TextField } from '../../../components/Form/TextField';
import { logInteraction, type Interaction } from '../../../domain/areas/people/commands';
import { INTERACTION_TYPES, interactionSchema } from '../../../domain/areas/people/schema';
import { toClockTime, toDate, toLocalDate } from '../../../domain/dates/localDate';
import { localDateSchema } from '../../../domain/records/fieldSchemas';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter, readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

const interactionFormSchema = interactionSchema.omit({ at: true }).extend({ date: localDateSchema });

interface InteractionFormProps {
  interaction: Interaction | undefined;
  params: RouteParams['InteractionForm'];
}

function InteractionForm({ interaction, params }: InteractionFormProps) {
  const { t, today } = useEnvironment();
  const { commitChanges } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const id = useRecordId(interaction?.id);
  const form = useRecordForm(
    interactionFormSchema,
    interaction
      ? { ...interaction, date: toLocalDate(new Date(interaction.at)) }
      : {
          personId: params?.personId,
          type: readChoiceParameter(params?.type, INTERACTION_TYPES) ?? 'call',
          date: readDateParameter(params?.date) ?? today,
          note: params?.note ?? '',
        },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(interaction ? 'people.editInteraction' : 'people.newInteraction')}
      form={form}
      onSubmit={({ date, ...fields }) =>
        commitChanges((context) => {
          // The form asks for the day only. The time of day orders the contacts within it.
          const time = toClockTime(interaction ? new Date(interaction.at) : context.now);
          return logInteraction(context, id, { ...fields, at: toDate(date, time).toISOString() });
        })
      }
      onDelete={interaction && (() => deleteRecord(interaction, { message: t('people.interactionDeleted') }))}
    >
      <RecordField control={control} name="personId" label={t('fields.person')} collection="person" />
      <ChoiceField
        control={control}
        name="type"
        label={t('people.interactionType')}
        options={INTERACTION_TYPES}
        getLabel={(type) => t(`people.interactions.${type}`)}
      />
      <DateField control={control} name="date" label={t('fields.date')} />
      <TextField control={control} name="note" label={t('people.interactionNote')} multiline />
    </FormSheet>
  );
}

export function InteractionFormSheet({ route }: RouteProps<'InteractionForm'>) {
  return (
    <EditedRecord collection="interaction" id={route.params?.id}>
      {(interaction) => <InteractionForm interaction={interaction} params={route.params} />}
    </EditedRecord>
  );
}
