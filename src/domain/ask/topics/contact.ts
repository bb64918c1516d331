import type { Interaction, Person } from '../../areas/people/commands';
import { describeLastContact, listReconnects } from '../../areas/people/contact';
import { INTERACTION_TYPES } from '../../areas/people/schema';
import type { QueryContext } from '../../context';
import { toLocalDate } from '../../dates/localDate';
import { citeRecord, createAnswer, createListAnswer, type Answer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { answerAboutPerson } from './person';

const TYPE_WORDS: Record<Interaction['type'], string> = {
  call: 'call(?:ed|s)?|phoned?|r[ia]ng|llam(?:e|ar|o|ada|ado)|telefono',
  visit: 's(?:ee|aw|een)|visit(?:ed|e|a|ar|o)?|meet|met|vi|veo|ver|visto|vimos|quede',
  message: 'messaged?|text(?:ed)?|wr[oi]te|escrib(?:i|o|ir)|mensaje',
};
const ANY_CONTACT_WORDS =
  'sp(?:eak|oke|oken)|talk(?:ed)?|chat(?:ted)?|hear(?:d)?|contact(?:ed|e|o|ar)?|touch|c(?:atch|aught) up|' +
  'habl(?:e|o|ar|ado|amos)|conversation|conversacion|supe';
const CONTACT_WORDS = createPattern(...Object.values(TYPE_WORDS), ANY_CONTACT_WORDS);

function findInteractionType(text: string): Interaction['type'] | undefined {
  return INTERACTION_TYPES.find((type) => createPattern(TYPE_WORDS[type]).test(text));
}

async function answerLastContact(
  context: QueryContext,
  person: Person,
  type?: Interaction['type'],
): Promise<Answer> {
  const { t, formatter, reader } = context;
  const [interaction] = await reader.listRecords('interaction', {
    parentId: person.id,
    where: { type },
    order: 'desc',
    limit: 1,
  });
  if (!interaction)
    return createAnswer(t(`ask.contact.none.${type ?? 'any'}`, { name: person.name }), [
      citeRecord(context, person),
    ]);
  const date = toLocalDate(new Date(interaction.at));
  const figure = formatter.formatCalendarDate(date);
  return createAnswer(
    t(`ask.contact.last.${type ?? 'any'}`, {
      name: person.name,
      figure,
      distance: formatter.formatDayDistance(date),
    }),
    [citeRecord(context, person), citeRecord(context, interaction)],
    figure,
  );
}

export const lastContactTopic: QuestionTopic = {
  triggers: [
    CONTACT_WORDS,
    createPattern(
      'last|latest|since|ago|when did|recently|lately',
      'ultim[oa]|ultimamente|hace|desde|llevo|cuando(?= (?:le )?(?:hable|hablamos|llame|vi|visite|escribi|quede)\\b)',
    ),
  ],
  vocabulary: createPattern(
    'time|long|days?|date|most recent(?:ly)?|each other|person',
    'vez|tiempo|dias?|fecha|no|sin|mucho',
  ),
  answer: (context, { text, subject }) =>
    answerAboutPerson(context, subject, (person) =>
      answerLastContact(context, person, findInteractionType(text)),
    ),
};

export const phoneTopic: QuestionTopic = {
  triggers: [createPattern('phone|telephone|mobile|cell|number', 'telefono|movil|celular|numero')],
  vocabulary: createPattern('need|contact|call', 'necesito|pasame|contacto'),
  hasBroadTriggers: true,
  async answer(context, question) {
    // "Did I phone Dad?" uses the word as a verb.
    if (createPattern('(?:i|to) phone').test(question.text)) return null;
    return answerAboutPerson(context, question.subject, (person) => {
      const { name, phone } = person;
      const text = context.t(phone ? 'ask.phone.saved' : 'ask.phone.unknown', { name, phone });
      return createAnswer(text, [citeRecord(context, person)], phone || null);
    });
  },
};

const RECONNECT_WORDS =
  'reconnect(?:ing)?|reach out|neglect(?:ed|ing)|ponerme al dia|reconectar|retomar|(?:descuidad|abandonad|olvidad)[oa]s?';

export const reconnectTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'whom?|anyone|anybody|someone|people|friends?|contacts|list',
      'quien(?:es)?|alguien|gente|personas|amigos?',
    ),
    createPattern(RECONNECT_WORDS, CONTACT_WORDS.source),
    createPattern(
      RECONNECT_WORDS,
      'should|need|ought|due|overdue|owe|haven t|not|lost|out of',
      'debo|deberia|toca|tengo que|tendria|pendiente|hace|sin|llamo|perdido',
    ),
  ],
  vocabulary: createPattern(
    'back|while|ages|long|time|lately|recently|today|next|soon|this week',
    'no|mucho|tiempo|llevo|hoy|volver|ponerme(?! al dia)|recuperar|ultimamente|esta semana',
  ),
  async answer(context, { subject }) {
    if (subject.length > 0) return null;
    const statuses = await listReconnects(context);
    const [first] = statuses;
    if (!first) return createAnswer(context.t('ask.reconnect.none'));
    const figure = context.t('ask.counts.people', { count: statuses.length });
    return createListAnswer(
      context.t('ask.reconnect.some', { count: statuses.length, figure, name: first.person.name }),
      statuses,
      (status) => citeRecord(context, status.person, describeLastContact(context, status)),
      figure,
    );
  },
};
