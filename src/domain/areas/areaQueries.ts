import type { AreaKey } from './areaKeys';
import type { AreaQueries } from './areaQueryTypes';
import { calendarQueries } from './calendar/queries';
import { contentQueries } from './content/queries';
import { countdownsQueries } from './countdowns/queries';
import { deliveriesQueries } from './deliveries/queries';
import { emailQueries } from './email/queries';
import { garageQueries } from './garage/queries';
import { healthQueries } from './health/queries';
import { journalQueries } from './journal/queries';
import { libraryQueries } from './library/queries';
import { moneyQueries } from './money/queries';
import { notesQueries } from './notes/queries';
import { peopleQueries } from './people/queries';
import { projectsQueries } from './projects/queries';
import { routinesQueries } from './routines/queries';
import { tasksQueries } from './tasks/queries';
import { timersQueries } from './timers/queries';
import { travelQueries } from './travel/queries';
import { weatherQueries } from './weather/queries';

export const areaQueries: Record<AreaKey, AreaQueries> = {
  calendar: calendarQueries,
  content: contentQueries,
  countdowns: countdownsQueries,
  deliveries: deliveriesQueries,
  email: emailQueries,
  garage: garageQueries,
  health: healthQueries,
  journal: journalQueries,
  library: libraryQueries,
  money: moneyQueries,
  notes: notesQueries,
  people: peopleQueries,
  projects: projectsQueries,
  routines: routinesQueries,
  tasks: tasksQueries,
  timers: timersQueries,
  travel: travelQueries,
  weather: weatherQueries,
};
