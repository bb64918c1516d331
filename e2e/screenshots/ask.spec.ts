import { clickButton, defineScreenshots } from './defineScreenshots';

async function submitQuestion(page, t, question) {
  await page.getByRole('textbox', { name: t('ask.inputLabel') }).fill(question);
  await clickButton(page, t('ask.send'));
}

const submitModelQuestion = (page, t) => submitQuestion(page, t, 'Ana Ruiz?');
const fillSearch = (text) => (page) => page.getByRole('searchbox').fill(text);

defineScreenshots('ask', {
  start: { path: 'ask' },
  empty: { path: 'ask', scenario: 'empty' },
  answer: { path: 'ask', prepare: (page, t) => clickButton(page, t('ask.suggestions.money')) },
  longChat: {
    path: 'ask',
    async prepare(page, t) {
      for (const area of ['people', 'garage', 'calendar']) {
        await clickButton(page, t(`ask.suggestions.${area}`));
        await page.getByRole('button', { name: t('ask.send') }).waitFor();
      }
      await page.waitForTimeout(600);
    },
  },
  unsupported: { path: 'ask', scenario: 'unsupported', prepare: submitModelQuestion },
  recordFacts: {
    path: 'ask',
    scenario: 'unsupported',
    prepare: (page, t) => submitQuestion(page, t, 'Tortilla?'),
  },
  thinking: { path: 'ask', fail: 'assistant:hang', prepare: submitModelQuestion },
  failed: { path: 'ask', fail: 'assistant:error', prepare: submitModelQuestion },
  searchPrompt: { path: 'search' },
  searchResults: { path: 'search', prepare: fillSearch('lis') },
  searchTypo: { path: 'search', prepare: fillSearch('lsibo') },
  searchCalendar: { path: 'search', prepare: fillSearch('sala goya') },
  searchAreas: { path: 'search', prepare: fillSearch('pro') },
  searchFuel: { path: 'search', prepare: fillSearch('gasolina') },
  searchNoResults: { path: 'search', prepare: fillSearch('zzzz') },
  unsupportedStart: { path: 'ask', scenario: 'unsupported' },
  noAnswer: { path: 'ask', prepare: (page, t) => submitQuestion(page, t, 'Zzzz?') },
});
