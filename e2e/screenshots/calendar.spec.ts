import { clickButton, defineScreenshots } from './defineScreenshots';

const eventPath = 'event/event-4/2027-06-08';

defineScreenshots('calendar', {
  month: { path: 'calendar' },
  week: {
    path: 'calendar',
    async prepare(page, t) {
      await page.getByText(t('today.horizons.week'), { exact: true }).last().click();
      await clickButton(page, t('calendar.next.week'));
    },
  },
  skipped: { path: 'calendar', scenario: 'empty', height: 1200 },
  denied: { path: 'calendar', scenario: 'denied', height: 1700 },
  choice: { path: 'calendars' },
  event: { path: eventPath },
  deletion: {
    path: eventPath,
    prepare: (page, t) => clickButton(page, t('calendar.deletion.event.confirm')),
  },
  reminder: { path: 'reminder/dryCleaning' },
  eventForm: { path: 'form/event?id=event-4&date=2027-06-08' },
  eventFormError: {
    path: 'form/event?date=2027-09-29',
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
  eventFormSkipped: { path: 'form/event', scenario: 'empty' },
  reminderForm: { path: 'form/reminder?id=dryCleaning' },
  missingEvent: { path: 'event/unknown/2027-06-08' },
  failed: { path: 'calendar', fail: 'calendar:error' },
});
