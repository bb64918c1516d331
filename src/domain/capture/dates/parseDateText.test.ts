import { parseDateText } from './parseDateText';

/** A Tuesday. */
const now = new Date(2027, 0, 12, 10, 0);
const parseText = (text, options = {}) => parseDateText(text, { now, locale: 'en-US', ...options });

test.each([
  'Call April about the lease',
  'Llamar a Julio',
  'Buy sun cream',
  'Casa junto al mar',
  'Give Leo 1/2 tablet',
  'run 20 min',
  '31 February',
  'Hang the Christmas lights',
  'Empty the 2nd shelf',
  'Sell the lamp at 5 euros',
  'Recoger a las 2 niñas',
  'Correr por la mañana',
  'Upgrade to 1.2.30',
  'Do it at once',
  'bike lock combination 12-7-30',
  'Chase order 20270415',
  "Read Monday's minutes",
])('finds no date in "%s"', (text) => {
  expect(parseText(text)).toBeNull();
});

test.each([
  ['Dentista mañana', '2027-01-13', null],
  ['pasado mañana', '2027-01-14', null],
  ['mañana por la mañana', '2027-01-13', null],
  ['el viernes a las 5 de la tarde', '2027-01-15', '17:00'],
  ['Pay rent on the 31st', '2027-01-31', null],
  ['Pagar la renta el 31', '2027-01-31', null],
  ['Gym Tuesday', '2027-01-12', null],
  ['Gym next Friday', '2027-01-22', null],
  ['Friday ring the vet at half past four', '2027-01-15', '16:30'],
  ['cena el sábado a las nueve menos cuarto de la noche', '2027-01-16', '20:45'],
  ['bins out at 7am', '2027-01-13', '07:00'],
  ['bins out at 8', '2027-01-12', '20:00'],
  ['cena el viernes a las 9', '2027-01-15', '21:00'],
  ['book dinner tomorrow at 9am', '2027-01-13', '09:00'],
  ['yoga jueves 19h', '2027-01-14', '19:00'],
  ['estudiar el jueves 2h', '2027-01-14', null],
  ['taxi tonight at 1', '2027-01-13', '01:00'],
  ['oven off in an hour and a half', '2027-01-12', '11:30'],
  ['chase them three days before March 1st', '2027-02-26', null],
  ['party on 29 February', '2028-02-29', null],
  ['party 1 July, 40 guests', '2027-07-01', null],
  ['lunch on Easter Sunday', '2027-03-28', null],
  ['workshop tomorrow 11-1pm', '2027-01-13', '11:00'],
  ['March 3 10am', '2027-03-03', '10:00'],
  ['the first Friday of July', '2027-07-02', null],
  ['anoche a las 10', '2027-01-11', '22:00'],
  ['renew the visa 15 Mar 28', '2028-03-15', null],
  ['renew the visa by 20270415', '2027-04-15', null],
  ['facturas a fin de mes', '2027-01-31', null],
])('reads "%s" as %s %s', (text, date, time) => {
  expect(parseText(text)).toMatchObject({ date, time });
});

test.each([
  ['Pagar el 5/4', 'es-ES', '2027-04-05'],
  ['Pay on 5/4', 'en-US', '2027-05-04'],
  ['Pagar el 5/4', 'en-ES', '2027-04-05'],
])('reads "%s" in %s as %s', (text, locale, date) => {
  expect(parseText(text, { locale }).date).toBe(date);
});

test.each([
  ['Llamar a Domingo el viernes', 'Llamar a Domingo'],
  ['Tomorrow, email Inés at 9:15 about the café', 'email Inés about the café'],
  ['🎂 order the cake by the twenty-third', '🎂 order the cake'],
])('leaves of "%s" the remainder "%s"', (text, remainder) => {
  expect(parseText(text).remainder).toBe(remainder);
});

test.each([
  ['9–12 June', '2027-06-09', '2027-06-12'],
  ['del 9 al 12 de junio', '2027-06-09', '2027-06-12'],
  ['from 28 December to 3 January', '2027-12-28', '2028-01-03'],
  ['del viernes al lunes', '2027-01-15', '2027-01-18'],
])('reads the range "%s"', (text, date, endDate) => {
  expect(parseText(text)).toMatchObject({ date, endDate });
});

test.each([
  ['on Friday', '2027-01-08'],
  ['el 3 de marzo', '2026-03-03'],
])('looks back for "%s" when the direction is past', (text, date) => {
  expect(parseText(text, { direction: 'past' }).date).toBe(date);
});

test('counts days across a daylight-saving change', () => {
  setTimeZone('Europe/Madrid');
  expect(parseText('in 2 days', { now: new Date(2027, 2, 27, 23, 30) }).date).toBe('2027-03-29');
});
