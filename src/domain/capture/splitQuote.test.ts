import { splitQuote } from './splitQuote';

test.each([
  ['Well begun is half done. - Aristotle', 'Well begun is half done.', 'Aristotle'],
  ['Less is more—Mies van der Rohe', 'Less is more', 'Mies van der Rohe'],
  ['“Know thyself” – a temple wall', 'Know thyself', 'A temple wall'],
  ['"Know thyself," said Thales', 'Know thyself', 'Thales'],
  ['«Hoy es siempre todavía» Antonio Machado', 'Hoy es siempre todavía', 'Antonio Machado'],
  ['Poco a poco se va lejos (refrán popular)', 'Poco a poco se va lejos', 'Refrán popular'],
  ['Brevity is the soul of wit. William Shakespeare', 'Brevity is the soul of wit.', 'William Shakespeare'],
  ['Not all who wander are lost - J. R. R. Tolkien', 'Not all who wander are lost', 'J. R. R. Tolkien'],
  ['Simplify, simplify — Thoreau, Walden', 'Simplify, simplify', 'Thoreau, Walden'],
  [
    'Hope is the thing\nwith feathers\nEmily Dickinson',
    'Hope is the thing\nwith feathers',
    'Emily Dickinson',
  ],
  ['Seneca: "While we wait, life passes"', 'While we wait, life passes', 'Seneca'],
  ['As my uncle used to say, mind the pennies', 'mind the pennies', 'My uncle'],
  ['Como decía mi abuela, hablando se entiende la gente', 'hablando se entiende la gente', 'Mi abuela'],
])('splits %j', (text, words, author) => {
  expect(splitQuote(text)).toEqual({ words, author });
});

test.each([
  'Life is short - enjoy it',
  'Work hard. Stop Early',
  'There is no place like New York',
  '"Yes" is easier than "no"',
  'Be kind. Always',
])('finds no author in %j', (text) => {
  expect(splitQuote(text)).toEqual({ words: text, author: '' });
});

test('removes the quotation marks from a quote without an author', () => {
  expect(splitQuote('«Caminante, no hay camino»').words).toBe('Caminante, no hay camino');
});
