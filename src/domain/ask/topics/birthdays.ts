import { compareAgendaItems } from '../../agenda/agendaItem';
import { listAreaAgenda } from '../../agenda/listAgenda';
import type { Person } from '../../areas/people/commands';
import { findNextBirthday, listUpcomingDates } from '../../areas/people/personDates';
import type { QueryContext } from '../../context';
import {
  citeAgendaItem,
  citeRecord,
  createAnswer,
  createListAnswer,
  joinSentences,
  type Answer,
} from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { answerAboutPerson } from './person';

export const BIRTHDAY_WORDS = 'birthdays?|b ?days?|cumpleanos|cumples?|cumplen';
const NEXT_WORDS = 'next|upcoming|coming|soon|proxim[oa]s?|siguientes?|pronto|acercan?|vienen?';

function answerBirthday(context: QueryContext, person: Person): Answer {
  const { t, formatter } = context;
  const birthday = findNextBirthday(person, context.today);
  const citations = [citeRecord(context, person)];
  if (!birthday) return createAnswer(t('ask.birthday.unknown', { name: person.name }), citations);
  const figure = formatter.formatDate(birthday.date, 'long');
  const text = joinSentences(
    t('ask.birthday.date', {
      name: person.name,
      figure,
      distance: formatter.formatDayDistance(birthday.date),
    }),
    birthday.yearCount !== null && t('ask.birthday.age', { name: person.name, age: birthday.yearCount }),
  );
  return createAnswer(text, citations, figure);
}

export const birthdayTopic: QuestionTopic = {
  triggers: [createPattern(BIRTHDAY_WORDS, 'born|birth|turns?|turning', 'nacio|nacimiento|hace los anos')],
  vocabulary: createPattern(
    NEXT_WORDS,
    'days?|date|long|until|till|before|left|old|his|her|their|falls?|celebrates?',
    'dias?|fecha|anos|faltan?|quedan?|cae|celebra|tiempo',
  ),
  answer: (context, { subject }) =>
    answerAboutPerson(context, subject, (person) => answerBirthday(context, person)),
};

/** Without a year of birth, the answer is the birthday. */
function answerAge(context: QueryContext, person: Person): Answer {
  const birthday = findNextBirthday(person, context.today);
  if (!birthday?.yearCount) return answerBirthday(context, person);
  const count = birthday.date === context.today ? birthday.yearCount : birthday.yearCount - 1;
  const figure = context.t('ask.counts.years', { count });
  return createAnswer(
    context.t('ask.birthday.currentAge', { name: person.name, figure }),
    [citeRecord(context, person)],
    figure,
  );
}

export const ageTopic: QuestionTopic = {
  triggers: [createPattern('how old is|age', 'cuantos anos tiene|edad')],
  vocabulary: createPattern('today', 'hoy'),
  hasBroadTriggers: true,
  answer: (context, { subject }) =>
    answerAboutPerson(context, subject, (person) => answerAge(context, person)),
};

async function answerNextBirthday(context: QueryContext): Promise<Answer> {
  const { t, formatter, reader, today } = context;
  const birthdays = listUpcomingDates(await reader.listRecords('person'), today).filter(
    ({ kind }) => kind === 'birthday',
  );
  const date = birthdays[0]?.date;
  if (!date) return createAnswer(t('ask.birthday.noneSaved'));
  const people = birthdays.filter((birthday) => birthday.date === date).map(({ person }) => person);
  const figure = formatter.formatDate(date, 'long');
  const names = formatter.formatList(people.map(({ name }) => name));
  return createAnswer(
    t('ask.birthday.next', { figure, names, distance: formatter.formatDayDistance(date) }),
    people.map((person) => citeRecord(context, person)),
    figure,
  );
}

export const birthdayListTopic: QuestionTopic = {
  triggers: [createPattern(BIRTHDAY_WORDS)],
  vocabulary: createPattern(
    NEXT_WORDS,
    'who|whose|anyone|anybody|someone|having|celebrates?|falls?',
    'quien(?:es)?|alguien|anos|celebran?|caen?',
  ),
  direction: 'future',
  acceptsTripPeriod: true,
  async answer(context, { text, period, subject }) {
    const { t } = context;
    // The owner has no record, and "April's birthday" names a person, not a month.
    const isAboutOnePerson =
      /\b(?:my|mi)\b|(?<!who|what|when|today|tomorrow) s birthday\b|\bcumple\w* de (?!hoy|manana|est|la )/.test(
        text,
      );
    if (subject.length > 0 || isAboutOnePerson) return null;
    if (!period) return createPattern(NEXT_WORDS).test(text) ? answerNextBirthday(context) : null;
    const items = (await listAreaAgenda(context, 'people', period))
      .filter(({ kind }) => kind === 'birthday')
      .sort(compareAgendaItems);
    const periodText = describePeriod(context, period);
    if (items.length === 0) return createAnswer(t('ask.birthday.none', { period: periodText }));
    const figure = t('ask.counts.birthdays', { count: items.length });
    return createListAnswer(
      t('ask.birthday.some', { count: items.length, figure, period: periodText }),
      items,
      (item) => citeAgendaItem(context, item),
      figure,
    );
  },
};
