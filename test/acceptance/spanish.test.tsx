import { fireEvent, screen, within } from '@testing-library/react-native';

import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { screenRoutes, sheetRoutes } from '../../src/navigation/routes';
import { getTranslator } from '../../src/services/localization';
import { renderApp } from '../renderApp';
import { listRouteLinks } from '../routeLinks';
import { listScreenTexts, waitUntilLoaded } from '../screenContent';

const { t } = getTranslator('es');
const PLACEHOLDER = /\{\{.+?\}\}/g;
const UNRESOLVED_TEXT = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{|undefined|NaN`);
const EXIT_LABEL = new RegExp(`^(${es.common.back}|${es.common.close})$`);
const ERROR_TEXTS = [es.common.loadFailedTitle, es.record.missingTitle, es.voice.confirmation.invalidTitle];

function listStrings(node) {
  return typeof node === 'string' ? [node] : Object.values(node).flatMap(listStrings);
}

function toPatternSource(template) {
  return template
    .split(PLACEHOLDER)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
    .join('.+');
}

// "20 ago" is also a date in agosto.
const validStrings = new Set([...listStrings(es), en.dates.ago]);
const englishStrings = listStrings(en).filter(
  (text) => !validStrings.has(text) && /[a-z]{2}/i.test(text.replace(PLACEHOLDER, '')),
);
const ENGLISH_TEXT = new RegExp(`^(${englishStrings.map(toPatternSource).join('|')})$`);

/** Also tests the parts of a joined text, such as "Due today · Kitchen". */
function isDefective(text) {
  const isEnglish = [text, ...text.split(/ · |, |: /)].some((part) => ENGLISH_TEXT.test(part));
  return isEnglish || UNRESOLVED_TEXT.test(text) || ERROR_TEXTS.includes(text);
}

/** The texts of the open screen, in each segment of its segmented controls. */
async function collectTexts() {
  await waitUntilLoaded(t);
  const texts = listScreenTexts();
  const tabBar = screen.queryByTestId('tab-bar');
  const mainTabs = tabBar ? within(tabBar).getAllByRole('tab') : [];
  const segments = screen.queryAllByRole('tab', { selected: false }).filter((tab) => !mainTabs.includes(tab));
  for (const segment of segments) {
    await fireEvent.press(segment);
    await waitUntilLoaded(t);
    texts.push(...listScreenTexts());
  }
  return [...new Set(texts)];
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['Today', ''],
  ['Calendar', 'calendar'],
  ['Ask', 'ask'],
  ['Areas', 'areas'],
])('acceptance 12: the %s tab shows only Spanish text', async (_, path) => {
  await renderApp({ scenario: 'sample', language: 'es', path });
  await screen.findByTestId('tab-bar');
  expect((await collectTexts()).filter(isDefective)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
});

// A screen opens inside a tab. The Ask tab has the smallest first screen, which stays mounted beneath.
test.each([
  ['screen', screenRoutes, 'ask/'],
  ['sheet', sheetRoutes, ''],
])(
  'acceptance 12: every %s shows only Spanish text',
  async (_, routes, linkPrefix) => {
    const app = await renderApp({ scenario: 'sample', language: 'es', path: 'ask' });
    await screen.findByTestId('tab-bar');
    const links = (await Promise.all(routes.map((route) => listRouteLinks(app, route)))).flat();
    const defects = [];
    for (const link of links) {
      await app.openLink(linkPrefix + link);
      await screen.findAllByLabelText(EXIT_LABEL);
      defects.push(...(await collectTexts()).filter(isDefective).map((text) => `${link}: ${text}`));
      await fireEvent.press(screen.getAllByLabelText(EXIT_LABEL)[0]);
    }
    expect(defects).toEqual([]);
    expect(console.error).not.toHaveBeenCalled();
  },
  180_000,
);
