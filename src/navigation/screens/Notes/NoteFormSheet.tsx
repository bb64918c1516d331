import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { TagsField } from '../../../components/Notes/TagsField';
import type { Note } from '../../../domain/areas/notes/queries';
import { NOTE_KINDS, noteSchema } from '../../../domain/areas/notes/schema';
import { putRecord } from '../../../domain/records/changes';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

// A captured thought is stored as a title, and one line would hide most of it.
const MAX_SINGLE_LINE_LENGTH = 40;

function NoteForm({ note, params }: { note: Note | undefined; params: RouteParams['NoteForm'] }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(note?.id);
  const form = useRecordForm(
    noteSchema,
    note ?? {
      kind: readChoiceParameter(params?.kind, NOTE_KINDS) ?? 'note',
      title: params?.title ?? '',
      body: params?.body ?? '',
      tags: [],
    },
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' }) ?? 'note';
  const isQuote = kind === 'quote';

  return (
    <FormSheet
      title={t(`notes.${note ? 'edit' : 'new'}.${kind}`)}
      form={form}
      onSubmit={(fields) => commitChanges([putRecord('note', id, fields)])}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('notes.kind')}
        options={NOTE_KINDS}
        getLabel={(option) => t(`notes.kinds.${option}`)}
      />
      <TextField
        control={control}
        name="title"
        label={t(isQuote ? 'notes.quoteText' : 'fields.title')}
        multiline={isQuote || (note?.title.length ?? 0) > MAX_SINGLE_LINE_LENGTH}
        autoFocus={!note}
      />
      <TextField
        control={control}
        name="body"
        label={t(isQuote ? 'notes.quoteSource' : 'notes.body')}
        multiline
      />
      <TagsField control={control} name="tags" label={t('notes.tags')} hint={t('notes.tagsHint')} />
    </FormSheet>
  );
}

export function NoteFormSheet({ route }: RouteProps<'NoteForm'>) {
  return (
    <EditedRecord collection="note" id={route.params?.id}>
      {(note) => <NoteForm note={note} params={route.params} />}
    </EditedRecord>
  );
}
