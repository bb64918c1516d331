import { listOpenTasks } from '../../areas/tasks/queries';
import { MAX_CITATION_COUNT } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';
import { answerWithRecords } from './recordList';

const TASK_WORDS = 'tasks?|to ?dos?|tareas?';
const OPEN_WORDS =
  'open|pending|outstanding|left|remain(?:s|ing)|unfinished|pendientes?|abiert[oa]s|quedan?|faltan?|por hacer';
const PROJECT_WORDS = 'projects?|proyectos?';

/** Without a period. With one, the agenda answers. */
export const openTasksTopic: QuestionTopic = {
  triggers: [createPattern(TASK_WORDS, 'pendientes?|por hacer')],
  vocabulary: createPattern(OPEN_WORDS, 'need', 'hacer'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length > 0 || PAST_TENSE.test(text)) return null;
    const [tasks, count] = await Promise.all([
      listOpenTasks(context, { limit: MAX_CITATION_COUNT, offset: 0 }),
      context.reader.countRecords('task', { isActive: true }),
    ]);
    return answerWithRecords(context, 'openTasks', tasks, { count });
  },
};

export const doneTasksTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'did i (?:get done|complete|finish|(?:tick|check|cross) off)|(?<!be |get )(?:completed|finished)|got done',
      'complet(?:e|ado|adas)|termin(?:e|ado|adas)|tach(?:e|ado)|(?<=tareas )(?:hice|he hecho)',
    ),
    createPattern(TASK_WORDS, 'what|que'),
  ],
  vocabulary: createPattern('during|durante'),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { period, subject }) {
    if (subject.length > 0 || !period || period.from > context.today) return null;
    const filter = { isActive: false, ...period };
    const [tasks, count] = await Promise.all([
      context.reader.listRecords('task', { ...filter, order: 'desc', limit: MAX_CITATION_COUNT }),
      context.reader.countRecords('task', filter),
    ]);
    return answerWithRecords(context, 'doneTasks', tasks, { count, period: describePeriod(context, period) });
  },
};

/** "What is left to do for the move?" and "How is the website going?" */
export const projectTasksTopic: QuestionTopic = {
  triggers: [createPattern(TASK_WORDS, OPEN_WORDS, 'progress|status|how (?:is|s)', 'como (?:va|llevo)')],
  vocabulary: createPattern(PROJECT_WORDS, 'need|coming along', 'hacer'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { reader } = context;
    // "How long is left for the move?" asks for a date.
    if (subject.length === 0 || createPattern('when|cuando|cuanto').test(text)) return null;
    const projects = await reader.listRecords('project', { isActive: true });
    const [project, ...others] = findBySubject(projects, subject, ({ title }) => title);
    if (!project || others.length > 0) return null;
    const tasks = await reader.listRecords('task', { parentId: project.id, isActive: true });
    return answerWithRecords(context, 'projectTasks', tasks, { name: project.title });
  },
};

export const openProjectsTopic: QuestionTopic = {
  triggers: [createPattern('projects|proyectos')],
  vocabulary: createPattern(
    'active|current|ongoing|working|progress|under ?way',
    'activos|marcha|curso|trabajando',
  ),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length > 0 || PAST_TENSE.test(text)) return null;
    const filter = { isActive: true, where: { status: 'active' } };
    return answerWithRecords(context, 'openProjects', await context.reader.listRecords('project', filter));
  },
};

export const draftsTopic: QuestionTopic = {
  triggers: [createPattern('drafts?|drafting', 'borrador(?:es)?')],
  vocabulary: createPattern('posts?|content|working', 'publicaciones|contenidos?'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length > 0 || PAST_TENSE.test(text)) return null;
    const filter = { isActive: true, where: { status: 'drafting' } };
    return answerWithRecords(context, 'drafts', await context.reader.listRecords('contentItem', filter));
  },
};
