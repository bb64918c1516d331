import { getInitials } from './initials';

test.each([
  ['Ana Ruiz', 'AR'],
  ['Leo', 'L'],
  ['ana ruiz', 'AR'],
  ['María de los Ángeles Soto', 'MÁ'],
  ['🌻 Mum', '🌻M'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
