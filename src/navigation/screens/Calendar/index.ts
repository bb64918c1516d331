import { CalendarCard } from '../../../components/Calendar/CalendarCard';
import { defineScreen, defineSheet, type AreaView } from '../../routeDefinition';
import { CalendarChoiceSheet } from './CalendarChoiceSheet';
import { CalendarScreen } from './CalendarScreen';
import { EventFormSheet } from './EventFormSheet';
import { EventScreen } from './EventScreen';
import { ReminderFormSheet } from './ReminderFormSheet';
import { ReminderScreen } from './ReminderScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Event: { id: string; date: string };
      Reminder: { id: string };
      /** With `id` it edits the occurrence on `date`. Otherwise the parameters fill in a new event. */
      EventForm: { id?: string; date?: string; title?: string } | undefined;
      ReminderForm: { id?: string; dueDate?: string; title?: string } | undefined;
      CalendarChoice: undefined;
    }
  }
}

export const calendarView: AreaView = {
  Card: CalendarCard,
  cardWidth: 'full',
  Screen: CalendarScreen,
  detailScreens: {},
  routes: [
    defineScreen('Event', 'event/:id/:date', EventScreen),
    defineScreen('Reminder', 'reminder/:id', ReminderScreen),
    defineSheet('EventForm', 'form/event', EventFormSheet),
    defineSheet('ReminderForm', 'form/reminder', ReminderFormSheet),
    defineSheet('CalendarChoice', 'calendars', CalendarChoiceSheet),
  ],
};
