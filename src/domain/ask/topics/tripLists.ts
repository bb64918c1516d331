import { getPackingProgress, listTripItems, listTripTasks } from '../../areas/travel/queries';
import { citeRecord, createAnswer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';
import { answerWithoutTrip, findAskedTrip, NEXT_WORDS, TRIP_WORDS } from './travel';

export const packingTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'pack|packing|unpacked|suitcase|luggage|packed (?:everything|it all)|(?:t|not|all|everything|am i)(?: i| yet| been)* packed',
      'maletas?|equipaje|empacar|preparar para el viaje',
    ),
  ],
  vocabulary: createPattern(
    TRIP_WORDS,
    NEXT_WORDS,
    'left|needs?|else|remain(?:s|ing)|missing|items?|should|must|haven|isn|bags?|finished|done|put|forgetting|before',
    'faltan?|quedan?|meter|hacer|llevar|guardar|poner|preparar|pendientes?|debo|no he metido|mas|hecha',
  ),
  async answer(context, question) {
    const { t, reader } = context;
    const trip = await findAskedTrip(context, question);
    if (!trip) return answerWithoutTrip(context, question);
    const [items, { totalCount }] = await Promise.all([
      reader.listRecords('tripItem', { parentId: trip.id, isActive: true, where: { list: 'packing' } }),
      getPackingProgress(context, trip.id),
    ]);
    const citations = [trip, ...items].map((record) => citeRecord(context, record));
    if (items.length === 0)
      return createAnswer(
        t(totalCount > 0 ? 'ask.packing.done' : 'ask.packing.empty', { name: trip.name }),
        citations,
      );
    const figure = t('ask.counts.things', { count: items.length });
    return createAnswer(
      t('ask.packing.left', { count: items.length, figure, name: trip.name }),
      citations,
      figure,
    );
  },
};

/** "Did I pack my shoes?" and "What have I packed?", both for the soonest trip. */
export const packedItemsTopic: QuestionTopic = {
  triggers: [
    createPattern('(?:did|have) i (?:already )?pack(?:ed)?|packed', 'ya(?=.* maleta)|meti|(?<!no )he metido'),
  ],
  vocabulary: createPattern(TRIP_WORDS, 'suitcase', 'maleta|llevo'),
  hasBroadTriggers: true,
  async answer(context, question) {
    const { t } = context;
    const trip = await findAskedTrip(context, { ...question, subject: [] });
    if (!trip) return null;
    const items = await listTripItems(context, trip.id, 'packing');
    const matches = findBySubject(items, question.subject, ({ text }) => text);
    if (matches.length === 0) return null;
    const packedItems = matches.filter(({ isDone }) => isDone);
    const shownItems = question.subject.length > 0 ? matches : packedItems;
    const citations = [trip, ...shownItems].map((record) => citeRecord(context, record));
    const [item] = matches;
    if (item && matches.length === 1) {
      const key = item.isDone ? 'ask.packing.isPacked' : 'ask.packing.isUnpacked';
      return createAnswer(t(key, { item: item.text, name: trip.name }), citations);
    }
    const figure = t('ask.packing.progress', { doneCount: packedItems.length, totalCount: matches.length });
    return createAnswer(t('ask.packing.packed', { figure, name: trip.name }), citations, figure);
  },
};

export const tripTodosTopic: QuestionTopic = {
  triggers: [
    createPattern('to ?dos?|tasks?', 'hacer|tareas|pendientes?'),
    createPattern(TRIP_WORDS, 'before|for', 'antes|para'),
  ],
  vocabulary: createPattern(NEXT_WORDS, 'need|left|leave|leaving', 'quedan?|faltan?|irme|ir|salir'),
  hasBroadTriggers: true,
  async answer(context, question) {
    const { t } = context;
    if (question.subject.length === 0 && !createPattern(TRIP_WORDS).test(question.text)) return null;
    const trip = await findAskedTrip(context, question);
    if (!trip) return answerWithoutTrip(context, question);
    const todos = [
      ...(await listTripItems(context, trip.id, 'todo')).filter(({ isDone }) => !isDone),
      ...(await listTripTasks(context, trip.id)),
    ];
    const citations = [trip, ...todos].map((record) => citeRecord(context, record));
    if (todos.length === 0) return createAnswer(t('ask.tripTodos.none', { name: trip.name }), citations);
    const figure = t('ask.counts.things', { count: todos.length });
    return createAnswer(t('ask.tripTodos.some', { figure, name: trip.name }), citations, figure);
  },
};
