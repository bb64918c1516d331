import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import spanishTables from '../modules/mirador-voice/intents/es.json';
import { QUESTION_TYPES, voiceActionSchema } from '../src/domain/voice/actions';
import { ENTITY_TYPES } from '../src/domain/voice/catalog';
import english from '../src/locales/en/voice.json';
import spanish from '../src/locales/es/voice.json';
import { capitalizeText } from '../src/utils/text';
import { createVoiceRuntime, fixtureActions } from './voiceFixtures';

const INTENT_DIRECTORY = path.join(__dirname, '../modules/mirador-voice/intents');
const QUEUED_TYPES = voiceActionSchema.options.map((option) => option.shape.type.value);
const ACTION_TYPES = [...QUEUED_TYPES, ...QUESTION_TYPES];

const source = readdirSync(INTENT_DIRECTORY)
  .filter((name) => name.endsWith('.swift'))
  .map((name) => readFileSync(path.join(INTENT_DIRECTORY, name), 'utf8'))
  .join('\n');

function getIntentSource(type) {
  return source.match(new RegExp(`^struct ${capitalizeText(type)}Intent: AppIntent \\{$.*?^\\}$`, 'ms'))?.[0];
}

/** The key that Xcode derives: `${name}` for a key path and `%@` for a string value. */
function toTranslationKey(literal) {
  return literal.replace(/\\\(\\?\.\$?(\w+)\)/g, '${$1}').replace(/\\\([\w.]+(\(\))?\)/g, '%@');
}

function listPlaceholders(text) {
  return (text.match(/%@|\$\{\w+\}/g) ?? []).sort();
}

const translations = { ...spanishTables.Localizable, ...spanishTables.AppShortcuts };

test('there are 17 actions', () => {
  expect(ACTION_TYPES).toHaveLength(17);
});

test.each(ACTION_TYPES)('%s has an intent with the title of the app in both languages', (type) => {
  const title = getIntentSource(type).match(/title: LocalizedStringResource = "(.+)"/)[1];
  expect([title, translations[title]]).toEqual([english.actions[type], spanish.actions[type]]);
});

test.each(QUEUED_TYPES)('the %s intent queues the values of its fixture', (type) => {
  const argumentList = getIntentSource(type).match(
    new RegExp(`enqueueAction\\(\\s*QueuedAction\\(\\.${type}(.*)\\)`),
  )[1];
  const labels = [...argumentList.matchAll(/(\w+):/g)].map((match) => match[1]);
  expect(['id', 'spokenAt', 'type', ...labels].sort()).toEqual(Object.keys(fixtureActions[type]).sort());
});

test.each(QUEUED_TYPES)('%s has a handler that accepts its fixture', async (type) => {
  const { speakActions, listFailureReasons } = await createVoiceRuntime();
  await speakActions(fixtureActions[type]);
  expect(listFailureReasons()).toEqual([]);
});

test('every intent in the source is one of the actions', () => {
  expect(source.match(/^struct \w+Intent\b/gm)).toHaveLength(ACTION_TYPES.length);
});

// The build reads the policy from each type's own declaration, and the default allows a locked device.
test.each(ACTION_TYPES)('the %s intent declares that it needs this device unlocked', (type) => {
  expect(getIntentSource(type)).toContain(
    'static let authenticationPolicy: IntentAuthenticationPolicy = .requiresLocalDeviceAuthentication',
  );
});

test('every entity query starts with the unlock check', () => {
  const firstCalls = [...source.matchAll(/func (?:entities|suggestedEntities)\(.*\n\s*try await (\w+)/g)];
  expect(firstCalls.map((match) => match[1])).toEqual(Array(3).fill('loadQueryCatalog'));
});

test.each(ENTITY_TYPES)('%s has an entity', (type) => {
  expect(source).toContain(`static let recordType = "${type}"`);
});

test('the translations are exactly the texts of the intents', () => {
  const texts = [...source.matchAll(/"([^"\n]*)"/g)]
    .map((match) => match[1])
    .filter((text) => /^[A-Z]/.test(text));
  expect([...new Set(texts.map(toTranslationKey))].sort()).toEqual(Object.keys(translations).sort());
});

test('each translation keeps its placeholders', () => {
  expect(Object.values(translations).map(listPlaceholders)).toEqual(
    Object.keys(translations).map(listPlaceholders),
  );
});

test('the App Shortcuts are within the limit of ten', () => {
  expect(source.match(/ AppShortcut\(/g)).toHaveLength(10);
});

test.each(Object.keys(spanishTables.AppShortcuts))(
  '"%s" names the app and at most one parameter',
  (phrase) => {
    expect(phrase).toMatch(/^[^$]*(\$\{\w+\}[^$]*)?\$\{applicationName\}$/);
  },
);

test.each(Object.keys(english.phrases))('the %s phrase in Settings is a phrase of its shortcut', (type) => {
  const toPhraseKey = (phrase) => phrase.replace('Mirador', '${applicationName}');
  expect(spanishTables.AppShortcuts[toPhraseKey(english.phrases[type])]).toBe(
    toPhraseKey(spanish.phrases[type]),
  );
});
