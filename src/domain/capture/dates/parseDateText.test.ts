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
  'Leer del capítulo 5 al 7',
  'Increase the dose by 5',
  'Count from 4 to 5',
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
  ['Dentist two weeks tomorrow', '2027-01-27', null],
  ['Dentist a week today', '2027-01-19', null],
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
  ['renew the insurance end of March', '2027-03-31', null],
  ['call Gran a week on Saturday', '2027-01-23', null],
  ['apagar el horno en hora y media', '2027-01-12', '11:30'],
  ['vacuna de hoy en ocho', '2027-01-19', null],
  ['bajar en un cuarto de hora', '2027-01-12', '10:15'],
  ['flight at 22.40 on Sunday', '2027-01-17', '22:40'],
  ['netflix on the 5th 15.49', '2027-02-05', null],
  ['turno el veintidós de enero 15hs', '2027-01-22', '15:00'],
  ['médico martes 19 16hs', '2027-01-19', '16:00'],
  ['dentista mñn 5 y media', '2027-01-13', '17:30'],
  ['soccer sat 9a', '2027-01-16', '09:00'],
  ['doctor tomorrow at ten to five', '2027-01-13', '16:50'],
  ['doctor at half four tomorrow', '2027-01-13', '16:30'],
  ['train at eight oh five tomorrow', '2027-01-13', '08:05'],
  ['leave before 6 tomorrow', '2027-01-13', '18:00'],
  ['tomorrow at 7 call Bob', '2027-01-13', '07:00'],
  ['piano el miércoles de 4 a 5', '2027-01-13', '16:00'],
  ['open day 21 Jan 6-7pm', '2027-01-21', '18:00'],
  ['wake up at 6 tomorrow', '2027-01-13', '06:00'],
  ['quiz night Friday at 8', '2027-01-15', '20:00'],
  ['buy night cream tomorrow at 10', '2027-01-13', '10:00'],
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
  ['quiz night Friday', 'quiz night'],
  ['my parents are coming Saturday', 'my parents are coming'],
  ['turn the heating on tomorrow', 'turn the heating on'],
  ['stop by tomorrow', 'stop by'],
  ['llamar mañana a eso de las dos', 'llamar'],
  ['🎂 order the cake by the twenty-third', '🎂 order the cake'],
])('leaves of "%s" the remainder "%s"', (text, remainder) => {
  expect(parseText(text).remainder).toBe(remainder);
});

test.each([
  ['9–12 June', '2027-06-09', '2027-06-12'],
  ['del 9 al 12 de junio', '2027-06-09', '2027-06-12'],
  ['from 28 December to 3 January', '2027-12-28', '2028-01-03'],
  ['from the 5th to the 9th of April', '2027-04-05', '2027-04-09'],
  ['del 28 al 3 de marzo', '2027-02-28', '2027-03-03'],
  ['del 30 al 2 de enero', '2027-12-30', '2028-01-02'],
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
