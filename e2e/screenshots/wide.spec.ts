import { defineScreenshots } from './defineScreenshots';

const VARIANTS = [
  ['tablet', { width: 834, height: 1194 }],
  ['desktop', { width: 1440, height: 900 }],
].flatMap(([device, viewport]) => [
  { variant: `${device}-light-en`, theme: 'light', language: 'en', region: 'IE', frame: 'full', viewport },
  { variant: `${device}-dark-es`, theme: 'dark', language: 'es', region: 'ES', frame: 'full', viewport },
]);

function openBesideList(area, name) {
  return {
    async prepare(page, t) {
      await page.getByRole('tab', { name: t(`areas.${area}`) }).click();
      await page.getByTestId('list-pane').getByRole('button', { name }).first().click();
    },
  };
}

defineScreenshots(
  'wide',
  {
    today: {},
    week: { prepare: (page, t) => page.getByRole('tab', { name: t('today.horizons.week') }).click() },
    calendar: { path: 'calendar' },
    ask: { path: 'ask' },
    areas: { path: 'areas' },
    people: openBesideList('people', /^Ana Ruiz/),
    money: openBesideList('money', /^(Electricity|Luz|Electricidad)/),
    health: { path: 'areas/area/health' },
    settings: { path: 'settings' },
    form: { path: 'form/task' },
    capture: { path: 'capture?text=Call Ana on Friday' },
  },
  VARIANTS,
);

defineScreenshots('wide', { today: {} }, [
  { ...VARIANTS[1], variant: 'landscape-dark-es', viewport: { width: 1180, height: 820 } },
]);
