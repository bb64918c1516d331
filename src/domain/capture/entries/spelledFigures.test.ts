import { writeFiguresInDigits } from './spelledFigures';

test.each([
  ['Rent twelve hundred dollars', 'Rent 1200 dollars'],
  ['a hundred and twenty-five pounds', '125 pounds'],
  ['eighty dollars and fifty cents', '80.50 dollars'],
  ['ten point five gallons', '10.5 gallons'],
  ['Préstamo ochocientos cincuenta euros', 'Préstamo 850 euros'],
  ['un millón 200 mil pesos', '1200000 pesos'],
  ['2 mil 500 pesos', '2500 pesos'],
  ['two thousand 50 dollars', '2050 dollars'],
  ['39 euros con noventa', '39.90 euros'],
  ['diez con cinco euros', '10.05 euros'],
])('writes "%s" as "%s"', (text, expectedText) => {
  expect(writeFiguresInDigits(text)).toBe(expectedText);
});

test.each([
  'twelve fifty dollars',
  'two tickets',
  '1.234,56 euros',
  '50 euros con 32 litros',
  '80 euros con 15 de descuento',
])('leaves "%s" unchanged', (text) => {
  expect(writeFiguresInDigits(text)).toBe(text);
});
