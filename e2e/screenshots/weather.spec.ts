import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { scrollToCard } from './scrollToCard';

const showCard = (page) => scrollToCard(page, 'weather', 'center');

defineScreenshots('weather', {
  card: { prepare: showCard },
  cardImperial: { region: 'US', now: '2027-06-08T21:20:00+02:00', prepare: showCard },
  forecast: { path: 'area/weather', height: 1300 },
  offline: { path: 'area/weather', scenario: 'offline' },
  empty: { path: 'area/weather', scenario: 'empty' },
  denied: { path: 'area/weather', scenario: 'denied' },
  failed: {
    path: 'area/weather',
    scenario: 'empty',
    fail: 'weather:timeout',
    prepare: (page, t) => clickButton(page, t('weather.location.useDevice')),
  },
  location: { path: 'weather/location' },
  citySearch: { path: 'weather/location', prepare: (page) => page.getByRole('searchbox').fill('lond') },
  form: { path: `form/weatherRule?id=${getSampleId('weatherRule', 'rain')}` },
  formError: {
    path: 'form/weatherRule',
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('weather.rules.threshold') }).fill('140');
      await clickButton(page, t('common.save'));
    },
  },
});

defineScreenshots('notifications', {
  settings: { path: 'settings/notifications', height: 1000 },
  skipped: { path: 'settings/notifications', scenario: 'empty' },
  denied: { path: 'settings/notifications', scenario: 'denied' },
});
