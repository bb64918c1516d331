import { defineScreenshots } from './defineScreenshots';

const viewport = { width: 1920, height: 1080 };
const VARIANTS = [
  { variant: 'light-en', theme: 'light', language: 'en', region: 'IE', frame: 'tv', viewport },
  { variant: 'dark-es', theme: 'dark', language: 'es', region: 'ES', frame: 'tv', viewport },
];

const getFirstCheckbox = (page) => page.getByRole('checkbox').first();
const getWeatherTile = (page) => page.getByRole('button', { name: /Madrid/ });
const waitForText = (key) => (page, t) => page.getByText(t(key)).first().waitFor();

defineScreenshots(
  'tv',
  {
    today: { prepare: (page) => getFirstCheckbox(page).focus() },
    checked: { prepare: (page) => getFirstCheckbox(page).click() },
    week: { prepare: (page, t) => page.getByRole('tab', { name: t('today.horizons.week') }).click() },
    weather: { prepare: (page) => getWeatherTile(page).focus() },
    cities: { prepare: (page) => getWeatherTile(page).click() },
    empty: { scenario: 'empty', prepare: waitForText('tv.weather.noLocation') },
    signedOut: { scenario: 'fresh', prepare: (page) => page.getByRole('button').focus() },
    firstSync: { fail: 'cloud:hang', prepare: waitForText('tv.firstSync.title') },
    firstSyncFailed: { scenario: 'offline', prepare: waitForText('tv.firstSyncFailed.title') },
  },
  VARIANTS,
);
