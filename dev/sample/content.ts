import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putItem(name: string, fields: InputOf<'contentItem'>) {
  return putRecord('contentItem', getSampleId('contentItem', name), fields);
}

export const contentSample: AreaSample = {
  buildSample({ translate, getDate }) {
    const newsletter = translate('Newsletter', 'Boletín');
    const video = translate('Video', 'Vídeo');
    return [
      putItem('newsletter', {
        title: translate('What I shipped this month', 'Lo que lancé este mes'),
        status: 'scheduled',
        channel: newsletter,
        publishDate: getDate(6),
        body: translate(
          'Open with the widget, then the sales numbers. Close with a question for readers.',
          'Empezar por el widget y seguir con las ventas. Cerrar con una pregunta a los lectores.',
        ),
      }),
      putItem('lisbon', {
        title: translate('Four days in Lisbon on foot', 'Cuatro días a pie por Lisboa'),
        status: 'drafting',
        channel: 'Blog',
        publishDate: getDate(16),
      }),
      putItem('desk', {
        title: translate('A tour of my desk', 'Así es mi escritorio'),
        status: 'drafting',
        channel: video,
      }),
      putItem('pricing', {
        title: translate('How I price an app', 'Cómo pongo precio a una app'),
        channel: 'Blog',
      }),
      putItem('sketches', { title: translate('Sketching before coding', 'Dibujar antes de programar') }),
      putItem('offline', {
        title: translate('Why my apps work offline', 'Por qué mis apps van sin conexión'),
        status: 'published',
        channel: 'Blog',
        publishDate: getDate(-11),
      }),
      putItem('firstYear', {
        title: translate('One year on my own', 'Un año por mi cuenta'),
        status: 'published',
        channel: newsletter,
        publishDate: getDate(-25),
      }),
    ];
  },

  buildActiveRecords: ({ createId, createRandomText, getDate, getRandomInteger }) =>
    repeatTimes(40, (index) =>
      putRecord('contentItem', createId(), {
        title: createRandomText(5),
        ...(index % 3 === 0 && { status: 'scheduled', publishDate: getDate(getRandomInteger(0, 120)) }),
      }),
    ),

  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger }, count) =>
    repeatTimes(count, () =>
      putRecord('contentItem', createId(), {
        title: createRandomText(5),
        status: 'published',
        channel: 'Blog',
        publishDate: getDate(-getRandomInteger(1, 3000)),
        body: createRandomText(40),
      }),
    ),
};
