import { parseTags } from './tags';

test.each([
  ['home, recipes', ['home', 'recipes']],
  ['#home #summer trip', ['home', 'summer trip']],
  ['Música, musica', ['Música']],
  [' , #', []],
])('reads "%s" as %j', (text, expectedTags) => {
  expect(parseTags(text)).toEqual(expectedTags);
});
