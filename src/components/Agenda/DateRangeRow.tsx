import type { AreaKey } from '../../domain/areas/areaKeys';
import { splitLocalDate, type DateRange } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { capitalizeText } from '../../utils/text';
import { Row } from '../UI/Row';

/** When an event or an appointment takes place. One day of the current year also names its weekday. */
export function DateRangeRow({ area, range }: { area: AreaKey; range: DateRange }) {
  const { formatter, today } = useEnvironment();
  const hasWeekday =
    range.from === range.to && splitLocalDate(range.from).year === splitLocalDate(today).year;
  return (
    <Row
      area={area}
      icon="calendar-outline"
      title={
        hasWeekday
          ? capitalizeText(formatter.formatDate(range.from, 'weekdayLong'))
          : formatter.formatDateRange(range)
      }
      subtitle={capitalizeText(formatter.formatDayDistance(range.from))}
    />
  );
}
