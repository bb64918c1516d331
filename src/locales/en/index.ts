import ask from './ask.json';
import backup from './backup.json';
import calendar from './calendar.json';
import capture from './capture.json';
import content from './content.json';
import core from './core.json';
import countdowns from './countdowns.json';
import deliveries from './deliveries.json';
import email from './email.json';
import garage from './garage.json';
import health from './health.json';
import imports from './imports.json';
import insights from './insights.json';
import journal from './journal.json';
import library from './library.json';
import lock from './lock.json';
import money from './money.json';
import notes from './notes.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import people from './people.json';
import privacy from './privacy.json';
import projects from './projects.json';
import routines from './routines.json';
import search from './search.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import timers from './timers.json';
import travel from './travel.json';
import tv from './tv.json';
import voice from './voice.json';
import weather from './weather.json';
import widget from './widget.json';

export const en = {
  ...core,
  ask,
  backup,
  calendar,
  capture,
  content,
  countdowns,
  deliveries,
  email,
  garage,
  health,
  imports,
  insights,
  journal,
  library,
  lock,
  money,
  notes,
  notifications,
  onboarding,
  people,
  privacy,
  projects,
  routines,
  search,
  settings,
  sync,
  tasks,
  timers,
  travel,
  tv,
  voice,
  weather,
  widget,
};
