import { parseLinkPath } from './parseLinkPath';

const OPTIONS = { screens: { Capture: 'capture', Record: 'record/:id' } };

test.each([
  ['capture?text=a%26b', { text: 'a&b' }],
  ['capture?text=first&text=last', { text: 'last' }],
  ['capture?text', undefined],
])('%s has only string parameters', (path, expectedParameters) => {
  expect(parseLinkPath(path, OPTIONS).routes[0].params).toEqual(expectedParameters);
});

test('an invalid percent-encoding opens nothing', () => {
  expect(parseLinkPath('record/%E0%A4%A', OPTIONS)).toBeUndefined();
});
