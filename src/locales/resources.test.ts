import { en } from './en';
import { es } from './es';

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function mapPlaceholders(messages) {
  const listPlaceholders = (text) =>
    [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
  return Object.fromEntries(listEntries(messages).map(([key, text]) => [key, listPlaceholders(text)]));
}

test('has the same keys and placeholders in Spanish as in English', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test.each([
  ['English', en],
  ['Spanish', es],
])('has no empty text in %s', (_, messages) => {
  expect(listEntries(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
});
