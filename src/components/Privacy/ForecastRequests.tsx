import { toClockTime, toLocalDate } from '../../domain/dates/localDate';
import { useCollapsedList } from '../../hooks/useCollapsedList';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useEnvironment } from '../../hooks/useEnvironment';
import { forecastRequestsValue } from '../../services/weather/weatherValues';
import { joinDetails } from '../../utils/text';
import { Card } from '../UI/Card';
import { Footnote } from '../UI/Footnote';
import { InlineNotice } from '../UI/InlineNotice';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';

/** The whole log is in memory, so there is nothing to load. */
function ignoreCall() {}

export function ForecastRequests() {
  const { t, formatter } = useEnvironment();
  const [requests] = useDeviceValue(forecastRequestsValue);
  const { items, action } = useCollapsedList({
    data: requests,
    isError: false,
    refetch: ignoreCall,
    loadMore: ignoreCall,
  });
  return (
    <Section title={t('privacy.requests.title')} action={action}>
      {requests.length === 0 ? (
        <Card>
          <InlineNotice message={t('privacy.requests.none')} />
        </Card>
      ) : (
        <>
          <RowGroup>
            {items.map(({ at, lat, lon }, index) => (
              <Row
                key={index}
                area="weather"
                icon="arrow-up-outline"
                // Not formatted: these are the characters that the request held.
                title={t('privacy.requests.coordinates', { lat: String(lat), lon: String(lon) })}
                subtitle={joinDetails(
                  formatter.formatDay(toLocalDate(new Date(at))),
                  formatter.formatTime(toClockTime(new Date(at))),
                )}
              />
            ))}
          </RowGroup>
          <Footnote>{t('privacy.requests.footnote')}</Footnote>
        </>
      )}
    </Section>
  );
}
