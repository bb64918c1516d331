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

function pickFile(text) {
  return async (page, t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByText(t('imports.sources.fuel.title')).click();
    await (await fileChooser).setFiles({ name: 'export', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await page.getByRole('button', { name: t('common.cancel') }).waitFor();
  };
}

function selectContacts(page, t) {
  return page.getByText(t('imports.sources.contacts.detail')).click();
}

async function previewContacts(page, t) {
  await selectContacts(page, t);
  await page.getByRole('button', { name: t('common.cancel') }).waitFor();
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
  question: { path, prepare: pickFile(`${FUEL_HEADER}\nBonneville,8120,160,5.9,1.62,03/02/2027`) },
  unreadable: { path, prepare: pickFile('Shopping list') },
  privacy: { path: 'settings/privacy', height: 2600 },
  emptyPeople: { path: 'area/people', scenario: 'empty' },
});
