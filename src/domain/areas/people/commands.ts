import type { CommandContext } from '../../context';
import { buildLocalDate, toLocalDate, type Instant } from '../../dates/localDate';
import { CommandError } from '../../errors';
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
  if (birthday?.year && buildLocalDate(birthday.year, birthday.month, birthday.day) > today) {
    throw new CommandError(`birthday (year ${birthday.year}) must not be after today (${today})`, {
      userMessage: t('people.errors.futureBirthday'),
      field: 'birthday',
    });
  }
  return [putRecord('person', id, fields)];
}

/** Creates or edits a call, visit or message. `at` defaults to now and cannot be on a later day. */
export async function logInteraction(
  context: CommandContext,
  id: string,
  { at = context.now.toISOString(), ...fields }: Omit<InputOf<'interaction'>, 'at'> & { at?: Instant },
): Promise<RecordChange[]> {
  await requireRecord(context, 'person', fields.personId);
  if (toLocalDate(new Date(at)) > context.today) {
    throw new CommandError(`at (${at}) must not be after today (${context.today})`, {
      userMessage: context.t('people.errors.futureContact'),
      field: 'date',
    });
  }
  return [putRecord('interaction', id, { ...fields, at })];
}
