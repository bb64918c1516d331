import type { AreaKey } from '../domain/areas/areaKeys';
import type { AreaView } from './routeDefinition';
import { calendarView } from './screens/Calendar';
import { contentView } from './screens/Content';
import { countdownsView } from './screens/Countdowns';
import { deliveriesView } from './screens/Deliveries';
import { emailView } from './screens/Email';
import { garageView } from './screens/Garage';
import { healthView } from './screens/Health';
import { journalView } from './screens/Journal';
import { libraryView } from './screens/Library';
import { moneyView } from './screens/Money';
import { notesView } from './screens/Notes';
import { peopleView } from './screens/People';
import { projectsView } from './screens/Projects';
import { routinesView } from './screens/Routines';
import { tasksView } from './screens/Tasks';
import { timersView } from './screens/Timers';
import { travelView } from './screens/Travel';
import { weatherView } from './screens/Weather';

export const areaViews: Record<AreaKey, AreaView> = {
  calendar: calendarView,
  content: contentView,
  countdowns: countdownsView,
  deliveries: deliveriesView,
  email: emailView,
  garage: garageView,
  health: healthView,
  journal: journalView,
  library: libraryView,
  money: moneyView,
  notes: notesView,
  people: peopleView,
  projects: projectsView,
  routines: routinesView,
  tasks: tasksView,
  timers: timersView,
  travel: travelView,
  weather: weatherView,
};
