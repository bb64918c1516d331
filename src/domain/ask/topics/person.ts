import type { Person } from '../../areas/people/commands';
import type { QueryContext } from '../../context';
import { citeRecord, createAnswer, type Answer } from '../answer';
import { findBySubject } from '../subject';
import { getNameKey } from '../vocabulary';

export async function findNamedPeople(
  { reader }: QueryContext,
  subject: readonly string[],
): Promise<Person[]> {
  if (subject.length === 0) return [];
  return findBySubject(await reader.listRecords('person'), subject, ({ name }) => name, getNameKey);
}

/** Answers about the one person whom `subject` names. With several it asks which, and with none it is null. */
export async function answerAboutPerson(
  context: QueryContext,
  subject: readonly string[],
  answer: (person: Person) => Answer | Promise<Answer>,
): Promise<Answer | null> {
  const people = await findNamedPeople(context, subject);
  if (people.length > 1) {
    return createAnswer(
      context.t('ask.whichOne'),
      people.map((person) => citeRecord(context, person)),
    );
  }
  return people[0] ? answer(people[0]) : null;
}
