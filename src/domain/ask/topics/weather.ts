import { joinDetails } from '../../../utils/text';
import { describeCondition, formatMetricValue, formatTemperature } from '../../areas/weather/formatWeather';
import type { DailyWeather } from '../../areas/weather/types';
import type { QueryContext } from '../../context';
import { isInRange } from '../../dates/localDate';
import { citeArea, createAnswer, joinSentences } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

const RAIN_WORDS = 'rain|raining|rainy|umbrella|llover|llovera|llueve|llueva|lloviendo|lluvia|paraguas';

function describeDay(context: QueryContext, day: DailyWeather) {
  const { t, formatter } = context;
  const temperatures = t('ask.weather.temperatures', {
    low: formatTemperature(context, day.tempLow),
    high: formatTemperature(context, day.tempHigh),
  });
  const rainChance = formatMetricValue(context, 'rainChance', day.rainChance);
  const details = [
    describeCondition(context, day.weatherCode).toLowerCase(),
    temperatures,
    day.rainChance !== null && t('ask.weather.rainChance', { chance: rainChance }),
  ];
  const sentence = t('ask.weather.day', {
    day: formatter.formatDay(day.date),
    details: details.filter(Boolean).join(', '),
  });
  return { sentence, temperatures, rainChance };
}

export const weatherTopic: QuestionTopic = {
  triggers: [
    createPattern(
      RAIN_WORDS,
      'weather|forecast|temperature|degrees|hot|cold|warm|chilly|sunny|snow|coat|jacket',
      '(?<!cuanto )tiempo|clima|pronostico|prevision|temperatura|grados|calor|frio|sol|nevar|abrigo|chaqueta',
    ),
  ],
  vocabulary: createPattern(
    'need|should|take|bring|wear|outside|chances?|likely|expected|expect|here|high|low|current|later|say|says|morning|afternoon|evening',
    'hace|hara|hacer|habra|necesito|necesitare|llevo|llevar|cojo|coger|debo|falta|probabilidad|fuera|aqui|maxima|minima|tal|dan|por la (?:manana|tarde|noche)',
  ),
  direction: 'future',
  async answer(context, { text, period, subject }) {
    const { t, formatter, sources, today, now } = context;
    if (PAST_TENSE.test(text)) return null;
    const snapshot = await sources.weather.getSnapshot();
    if (!snapshot)
      return subject.length > 0
        ? null
        : createAnswer(t('ask.weather.unavailable'), [citeArea(context, 'weather', '')]);
    if (filterBySubject([snapshot], subject, ({ cityName }) => cityName).length === 0) return null;

    const range = period ?? { from: today, to: today };
    const source = joinDetails(snapshot.cityName, formatter.formatAge(new Date(snapshot.fetchedAt), now));
    const citations = [citeArea(context, 'weather', source)];
    const days = snapshot.daily
      .filter(({ date }) => isInRange(date, range))
      .map((day) => describeDay(context, day));
    const [first] = days;
    if (!first)
      return createAnswer(t('ask.weather.outOfRange', { period: describePeriod(context, range) }), citations);
    const { temperature } = snapshot.current;
    const sentences = joinSentences(
      range.to === today &&
        temperature !== null &&
        t('ask.weather.now', {
          temperature: formatTemperature(context, temperature),
          city: snapshot.cityName,
        }),
      ...days.map(({ sentence }) => sentence),
    );
    const figure = createPattern(RAIN_WORDS).test(text) ? first.rainChance : first.temperatures;
    return createAnswer(sentences, citations, days.length === 1 ? figure : null);
  },
};
