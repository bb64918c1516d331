import { sumBy } from '../../../utils/collections';
import { getMonthRange } from '../../dates/localDate';
import { sumByCurrency } from '../../numbers/money';
import { citeRecord, createAnswer, createListAnswer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';

const EARNING_WORDS =
  'ma[kd]e|making|earn(?:ed|ing|ings|s)?|income|br(?:ing|ought) in|gan(?:e|o|ado|amos|ancias)|ingres(?:os|e|ado)|genero|generado';
const UNIT_WORDS = 'units?|copies|unidades|copias';

/** Earnings count as sales only when the question names the app: other income is not recorded. */
export const salesTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'sales?|sell|selling|sold|revenue|proceeds',
      'ventas?|vend(?:i|o|io|imos|ieron|ido|id[oa]s|iendo)|factur(?:e|ado|acion)',
      `apps?(?=.* (?:${EARNING_WORDS})\\b)|(?:${EARNING_WORDS})(?= .*\\b(?:apps?|aplicacion)\\b)`,
    ),
  ],
  vocabulary: createPattern(
    EARNING_WORDS,
    UNIT_WORDS,
    'apps?|store|money|doing|figures|numbers|during|over',
    'aplicacion|dinero|llevo|llevamos|tal|hubo|tuve|tenido|fueron|ido|durante',
  ),
  direction: 'past',
  async answer(context, { text, period, subject }) {
    const { t, formatter, reader, today } = context;
    const range = period ?? getMonthRange(today);
    if (subject.length > 0 || range.from > today || createPattern('when|cuando').test(text)) return null;
    const days = await reader.listRecords('salesDay', { ...range, order: 'desc' });
    const periodText = describePeriod(context, range);
    if (days.length === 0) return createAnswer(t('ask.sales.none', { period: periodText }));
    const count = sumBy(days, (day) => day.units);
    const units = t('ask.counts.units', { count, total: formatter.formatNumber(count) });
    const proceeds = formatter.formatTotals(
      sumByCurrency(days.map(({ proceedsMinor, currency }) => ({ amountMinor: proceedsMinor, currency }))),
    );
    return createListAnswer(
      t('ask.sales.some', { units, proceeds, period: periodText }),
      days,
      (day) => citeRecord(context, day),
      createPattern(UNIT_WORDS, 'how many|cuantas').test(text) ? units : proceeds,
    );
  },
};
