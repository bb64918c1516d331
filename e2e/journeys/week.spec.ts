import { expect } from '@playwright/test';

import { LANGUAGES } from '../../src/domain/settings';
import { getTranslator } from '../../src/services/localization';
import { openPreview, test } from '../preview';
import { CAPTURES, TEXTS } from './weekInputs';
import {
  addRoutine,
  askQuestion,
  captureEntry,
  checkOffItem,
  completeOnboarding,
  deleteAllData,
  exportData,
  getVisibleText,
  importContacts,
  relaunchApp,
  restoreData,
} from './weekSteps';

// Chromium accepts one time zone override per page, and this journey sets its own.
test.use({ timezoneId: '', reducedMotion: 'reduce' });

for (const language of LANGUAGES) {
  test(`a week of use from a fresh install, in ${language}`, async ({ page }) => {
    test.slow();
    const { t } = getTranslator(language);
    const user = { page, t };
    const texts = TEXTS[language];
    const devTools = await page.context().newCDPSession(page);
    const setTimeZone = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });

    await test.step('Wednesday: onboards, imports contacts and captures 30 entries', async () => {
      await setTimeZone('Europe/Madrid');
      await openPreview(page, { scenario: 'fresh', language, now: '2027-01-27T09:00:00+01:00' });
      await completeOnboarding(user);
      await importContacts(user);
      for (const [kind, en, es] of CAPTURES) await captureEntry(user, kind, { en, es }[language]);
      await addRoutine(user, texts.routine);
      await checkOffItem(user, texts.routine);
    });

    await test.step('Thursday: logs a second tank and packs', async () => {
      await relaunchApp(page, '', { now: '2027-01-28T19:00:00+01:00' });
      await checkOffItem(user, texts.routine);
      await captureEntry(user, 'fuel', texts.secondFill);
      await relaunchApp(page, 'area/garage');
      await expect(getVisibleText(page, texts.economy)).toBeVisible();
      await relaunchApp(page, 'area/travel');
      await getVisibleText(page, texts.trip).click();
      await page.getByRole('checkbox', { name: texts.packedItem }).click();
      await expect(getVisibleText(page, t('travel.packed', { doneCount: 1, totalCount: 2 }))).toBeVisible();
    });

    await test.step('Friday: keeps the routine before the flight', async () => {
      await relaunchApp(page, '', { now: '2027-01-29T07:00:00+01:00' });
      await checkOffItem(user, texts.routine);
    });

    await test.step('Saturday in Tokyo, while it is still Friday at home: extends the streak', async () => {
      await setTimeZone('Asia/Tokyo');
      await relaunchApp(page, 'area/routines', { now: '2027-01-30T07:00:00+09:00' });
      await checkOffItem(user, texts.routine);
      await expect(getVisibleText(page, t('routines.streakDays', { count: 4 }))).toBeVisible();
    });

    await test.step('Sunday the 31st: pays the rent, which is next due on 28 February', async () => {
      await relaunchApp(page, '', { now: '2027-01-31T07:00:00+09:00' });
      await checkOffItem(user, texts.rent);
      await relaunchApp(page, 'area/money');
      await expect(getVisibleText(page, texts.nextRentDate)).toBeVisible();
    });

    await test.step('Monday: asks questions, then reads the cached forecast offline', async () => {
      await setTimeZone('Europe/Madrid');
      await relaunchApp(page, 'ask', { now: '2027-02-01T18:00:00+01:00' });
      for (const [question, answer] of texts.questions) await askQuestion(user, question, answer);
      await relaunchApp(page, 'area/weather');
      await expect(getVisibleText(page, t('weather.nextHours'))).toBeVisible();
      await relaunchApp(page, 'area/weather', { now: '2027-02-01T21:30:00+01:00', fail: 'weather:network' });
      await expect(getVisibleText(page, t('weather.failures.network'))).toBeVisible();
      await expect(getVisibleText(page, t('weather.nextHours'))).toBeVisible();
    });

    await test.step('Tuesday: exports, deletes everything and restores it', async () => {
      await relaunchApp(page, '', { now: '2027-02-02T09:00:00+01:00', fail: '' });
      const filePath = await exportData(user);
      await deleteAllData(user);
      await relaunchApp(page, 'area/notes');
      await expect(getVisibleText(page, t('common.nothingYet'))).toBeVisible();
      await restoreData(user, filePath);
      await relaunchApp(page, 'area/notes');
      await expect(getVisibleText(page, texts.wifiNote)).toBeVisible();
    });
  });
}
