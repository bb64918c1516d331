import { clickButton, defineScreenshots } from './defineScreenshots';

/** The sheet with a text in each language, and optionally a further step. */
function typeCapture(english, spanish, continueWith) {
  return {
    path: 'capture',
    async prepare(page, t) {
      const isEnglish = t('common.save') === 'Save';
      await page.getByRole('textbox', { name: t('capture.inputLabel') }).fill(isEnglish ? english : spanish);
      await continueWith?.(page, t);
    },
  };
}

const clickChip = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
const clickSave = (page, t) => clickButton(page, t('common.save'));

defineScreenshots('capture', {
  empty: { path: 'capture' },
  task: typeCapture('Call Ana about the lease Friday', 'Llamar a Ana por el alquiler el viernes'),
  saved: typeCapture('Call Ana about the lease Friday', 'Llamar a Ana por el alquiler el viernes', clickSave),
  uncertain: typeCapture('blue or green, not sure yet really', 'azul o verde, ni idea por ahora'),
  repeat: typeCapture('water plants every Monday at 8', 'regar las plantas cada lunes a las 8', (page, t) =>
    clickChip(page, t('capture.fields.repeat')),
  ),
  birthday: typeCapture('Nora’s birthday is 3 May', 'El cumple de Nora es el 3 de mayo'),
  fuel: typeCapture('Fuel 38.5 L €61.20 150,420 km', 'Gasolina 38,5 L 61,20 € 150.420 km', (page, t) =>
    clickChip(page, t('capture.fields.amount')),
  ),
  fuelError: typeCapture('Fuel 38.5 L €61.20', 'Gasolina 38,5 L 61,20 €', clickSave),
  trip: typeCapture('trip to Porto 9–12 July', 'viaje a Oporto del 9 al 12 de julio'),
  quote: typeCapture('“Well begun is half done” – Aristotle', '«Hoy es siempre todavía» Antonio Machado'),
  bill: typeCapture('rent 900 every month on the 1st', 'alquiler 900 el 1 de cada mes'),
  timer: typeCapture('timer 10 min pasta', 'temporizador 10 minutos pasta'),
  interaction: typeCapture('called Ana yesterday', 'ayer llamé a Ana'),
  longName: typeCapture(
    'Stainless steel espresso machine with grinder arrives Thursday by DHL',
    'La cafetera de acero inoxidable con molinillo llega el jueves por DHL',
  ),
  unsupported: { path: 'capture', scenario: 'unsupported' },
  dictationSilent: {
    path: 'capture',
    fail: 'dictation:silence',
    async prepare(page, t) {
      await clickButton(page, t('capture.dictation.start'));
      await page.getByText(t('capture.dictation.noSpeech')).waitFor();
    },
  },
  tooLong: typeCapture('All work and no play. '.repeat(92), 'Érase una vez un texto. '.repeat(85)),
  dictation: {
    path: 'capture',
    fail: 'dictation:hang',
    async prepare(page, t) {
      await clickButton(page, t('capture.dictation.start'));
      await page.getByRole('button', { name: new RegExp(`^${t('capture.fields.time')}: `) }).waitFor();
    },
  },
});
