import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import { TextField } from '../../../components/Form/TextField';
import { AnnualDateField } from '../../../components/People/AnnualDateField';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Stack } from '../../../components/UI/Stack';
import { savePerson, type Person } from '../../../domain/areas/people/commands';
import { personSchema } from '../../../domain/areas/people/schema';
import { splitLocalDate } from '../../../domain/dates/localDate';
import type { FieldsOf, InputOf } from '../../../domain/records/collections';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteParams, RouteProps } from '../../routeDefinition';

type PersonControl = Control<InputOf<'person'>, unknown, FieldsOf<'person'>>;

function ImportantDateFields({ control }: { control: PersonControl }) {
  const { t, today } = useEnvironment();
  const { fields, append, remove } = useFieldArray({ control, name: 'importantDates' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack>
            <TextField
              control={control}
              name={`importantDates.${index}.label`}
              label={t('people.occasion')}
              placeholder={t('people.occasionPlaceholder')}
            />
            <AnnualDateField
              control={control}
              name={`importantDates.${index}.date`}
              label={t('fields.date')}
            />
            <Button
              label={t('people.removeDate')}
              variant="danger"
              size="small"
              onPress={() => remove(index)}
            />
          </Stack>
        </Card>
      ))}
      <Button
        label={t('people.addDate')}
        icon="add"
        variant="outlined"
        onPress={() => append({ label: '', date: { ...splitLocalDate(today), year: null } })}
      />
    </>
  );
}

function PersonForm({ person, params }: { person: Person | undefined; params: RouteParams['PersonForm'] }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(person?.id);
  const form = useRecordForm(
    personSchema,
    person ?? {
      name: params?.name ?? '',
      birthday: null,
      importantDates: [],
      reconnectEveryDays: null,
      isFamily: false,
      phone: params?.phone ?? '',
      notes: '',
    },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(person ? 'people.edit' : 'people.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => savePerson(context, id, fields))}
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!person}
      />
      <AnnualDateField control={control} name="birthday" label={t('people.birthday')} />
      <TextField control={control} name="phone" label={t('people.phone')} inputMode="tel" />
      <NumberField
        control={control}
        name="reconnectEveryDays"
        label={t('people.reconnectEvery')}
        hint={t('people.reconnectHint')}
        suffix={t('people.days')}
        keypad="integer"
      />
      <SwitchField control={control} name="isFamily" label={t('people.family')} />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline />
      <ImportantDateFields control={control} />
    </FormSheet>
  );
}

export function PersonFormSheet({ route }: RouteProps<'PersonForm'>) {
  return (
    <EditedRecord collection="person" id={route.params?.id}>
      {(person) => <PersonForm person={person} params={route.params} />}
    </EditedRecord>
  );
}
