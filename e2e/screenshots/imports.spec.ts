import { clickButton, defineScreenshots } from './defineScreenshots';

const FUEL_HEADER = 'car_name,odometer,km,litres,price,fuelup_date';
const FUEL_FILE = `${FUEL_HEADER}
Bonneville,8120,160,5.9,1.62,2027-03-02
Bonneville,83050,185,6.4,1.65,2027-03-24
Bonneville,8490,185,6.1,1.59,2027-04-15
Bonneville,8655,165,full,1.61,2027-05-04
Bonneville,8840,185,6.3,1.68,2027-05-27`;

const TASK_FILE = `TYPE,CONTENT,DATE
task,Book the boiler service,21 Jun 9:00
task,Water the lemon tree,every Sunday
task,Descale the kettle,every 6 weeks`;

const SALES_FILE = `Product Type Identifier\tUnits\tDeveloper Proceeds\tCurrency of Proceeds\tBegin Date\tEnd Date
1\t1240\t2.1\tUSD\t01/05/2026\t01/05/2026
1\t1\t1.9\tEUR\t01/05/2026\t01/05/2026`;

async function waitUntilRead(page, t) {
  await page.getByText(t('imports.sources.device')).waitFor({ state: 'hidden' });
  await page.getByText(t('imports.progress.reading')).waitFor({ state: 'hidden' });
}

function pickFile(text) {
  return async (page, t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByText(t('imports.sources.fuel.title')).click();
    await (await fileChooser).setFiles({ name: 'export', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await waitUntilRead(page, t);
  };
}

function selectContacts(page, t) {
  return page.getByText(t('imports.sources.contacts.detail')).click();
}

async function previewContacts(page, t) {
  await selectContacts(page, t);
  await waitUntilRead(page, t);
}

async function importContacts(page, t) {
  await previewContacts(page, t);
  await clickButton(page, t('imports.preview.confirm'));
  await page.getByText(t('imports.result.undo')).waitFor();
}

const path = 'settings/import';

defineScreenshots('imports', {
  sources: { path },
  reading: { path, fail: 'contacts:hang', prepare: selectContacts },
  contacts: { path, prepare: previewContacts },
  imported: { path, prepare: importContacts },
  denied: { path, fail: 'contacts:denied', prepare: previewContacts },
  fuel: { path, prepare: pickFile(FUEL_FILE) },
  tasks: { path, prepare: pickFile(TASK_FILE) },
  sales: { path, prepare: pickFile(SALES_FILE) },
  nothingNew: { path, prepare: pickFile('BEGIN:VCARD\nVERSION:3.0\nFN:Ana Ruiz\nEND:VCARD') },
  contactsError: { path, fail: 'contacts:error', prepare: previewContacts },
  question: { path, prepare: pickFile(`${FUEL_HEADER}\nBonneville,8120,160,5.9,1.62,03/02/2027`) },
  unreadable: { path, prepare: pickFile('Shopping list') },
  privacy: { path: 'settings/privacy', height: 2600 },
  privacyPreviews: {
    path: 'settings/privacy',
    height: 2600,
    prepare: (page, t) => page.getByText(t('widget.privacy')).scrollIntoViewIfNeeded(),
  },
  emptyPeople: { path: 'area/people', scenario: 'empty' },
});
