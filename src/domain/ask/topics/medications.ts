import { citeRecord } from '../answer';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';
import { answerAboutPerson } from './person';
import { answerWithRecords } from './recordList';
import { answerLogCount } from './routines';

export const medicationsTopic: QuestionTopic = {
  triggers: [
    createPattern('meds|medications?|medicines?|pills', 'medicacion|medicamentos?|medicinas?|pastillas'),
  ],
  vocabulary: createPattern('takes?|taking|current', 'tom(?:o|a|ar|ando)'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (PAST_TENSE.test(text)) return null;
    const listMedications = (personId: string | null) =>
      context.reader.listRecords('medication', { where: { personId } });
    if (subject.length === 0) return answerWithRecords(context, 'medications', await listMedications(null));
    return answerAboutPerson(context, subject, async ({ id, name }) =>
      answerWithRecords(context, 'patientMedications', await listMedications(id), { name }),
    );
  },
};

/** "Did I take my vitamin D today?" Only the owner's medication answers a question in the first person. */
export const doseLogTopic: QuestionTopic = {
  triggers: [createPattern('did i (?:already )?take|have i (?:already )?taken', 'he tomado|tome')],
  vocabulary: createPattern('doses?|times|morning', 'dosis|veces'),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { reader, today } = context;
    const range = period ?? { from: today, to: today };
    if (subject.length === 0 || range.from > today || createPattern('when|cuando').test(text)) return null;
    const medications = await reader.listRecords('medication', { where: { personId: null } });
    const [medication, ...others] = findBySubject(medications, subject, ({ name }) => name);
    if (!medication || others.length > 0) return null;
    const count = await reader.countRecords('doseLog', { parentId: medication.id, ...range });
    return answerLogCount(context, citeRecord(context, medication), count, range);
  },
};
