import type { CommandContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { buildLocalDate, toLocalDate, type Instant } from '../../dates/localDate';
import { putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';
import { requireRecord } from '../../records/requireRecord';

export type Person = RecordOf<'person'>;
export type Interaction = RecordOf<'interaction'>;

export function savePerson(
  { t, today }: CommandContext,
  id: string,
  fields: InputOf<'person'>,
): RecordChange[] {
  const { birthday } = fields;
  const birthDate = birthday?.year ? buildLocalDate(birthday.year, birthday.month, birthday.day) : null;
  assertNotFuture(birthDate, today, { field: 'birthday', userMessage: t('people.errors.futureBirthday') });
  return [putRecord('person', id, fields)];
}

/** Creates or edits a call, visit or message. `at` defaults to now and cannot be on a later day. */
export async function logInteraction(
  context: CommandContext,
  id: string,
  { at = context.now.toISOString(), ...fields }: Omit<InputOf<'interaction'>, 'at'> & { at?: Instant },
): Promise<RecordChange[]> {
  await requireRecord(context, 'person', fields.personId);
  assertNotFuture(toLocalDate(new Date(at)), context.today, {
    field: 'date',
    userMessage: context.t('people.errors.futureContact'),
  });
  return [putRecord('interaction', id, { ...fields, at })];
}
