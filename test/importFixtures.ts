import { commitImport, previewImport } from '../src/services/imports/importData';
import { createTestRuntime } from './createTestRuntime';

export function buildCard(...lines) {
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');
}

/** Each row is `content,date`. */
export function buildTodoistFile(...rows) {
  return ['TYPE,CONTENT,DATE', ...rows.map((row) => `task,${row}`)].join('\n');
}

/** Each row is `date,odometer,litres,unit price`. */
export function buildFuellyFile(...rows) {
  return ['car_name,fuelup_date,odometer,litres,price,km', ...rows.map((row) => `Vespa,${row},0`)].join('\n');
}

/** Each row is `[product type, units, unit proceeds, currency, begin date, end date, title]`. */
export function buildSalesFile(...rows) {
  const header =
    'Title\tProduct Type Identifier\tUnits\tDeveloper Proceeds\tCurrency of Proceeds\tBegin Date\tEnd Date';
  const lines = rows.map(
    ([type, units, proceeds, currency, begin = '01/05/2027', end = begin, title = 'Tides']) =>
      [title, type, units, proceeds, currency, begin, end].join('\t'),
  );
  return [header, ...lines].join('\n');
}

export function createFileSource(content, notation = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { type: 'file', bytes, notation };
}

export async function importFile(runtime, content) {
  const { batch } = await previewImport(runtime, createFileSource(content));
  return commitImport(runtime, batch);
}

/** The fields of the records that `content` would add, and the `[rowNumber, reason]` of each skipped row. */
export async function previewFile(content, { notation, ...options } = {}) {
  const { runtime } = await createTestRuntime(options);
  const { plan } = await previewImport(runtime, createFileSource(content, notation));
  return {
    records: plan.newRecords.filter(({ collection }) => collection !== 'vehicle').map(({ fields }) => fields),
    skipped: plan.skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason]),
  };
}
