import { useNavigation } from '@react-navigation/native';

import { formatMetricValue } from '../../domain/areas/weather/formatWeather';
import { listWeatherRules } from '../../domain/areas/weather/queries';
import { describeRule, isRuleTriggered, type WeatherRule } from '../../domain/areas/weather/rules';
import type { DailyWeather } from '../../domain/areas/weather/types';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { usePermission } from '../../hooks/usePermission';
import { metricIcons } from '../../theme/weather';
import { Card } from '../UI/Card';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { ActionBanner } from './ActionBanner';

function RuleRow({ rule, days }: { rule: WeatherRule; days: readonly DailyWeather[] }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const navigation = useNavigation();
  const triggeredDay = days.find((day) => isRuleTriggered(rule, day));
  const status = triggeredDay
    ? t('weather.rules.expected', {
        day: formatter.formatDay(triggeredDay.date),
        value: formatMetricValue(environment, rule.metric, triggeredDay[rule.metric]),
      })
    : t('weather.rules.notExpected');
  return (
    <Row
      area="weather"
      icon={metricIcons[rule.metric]}
      title={describeRule(environment, rule)}
      subtitle={days.length > 0 ? status : undefined}
      subtitleTone={triggeredDay && 'warning'}
      hasChevron
      onPress={() => navigation.navigate('WeatherRuleForm', { id: rule.id })}
    />
  );
}

function NotificationsOffNotice() {
  const { t } = useEnvironment();
  const { status, request, openSettings } = usePermission('notifications');
  if (status !== 'undetermined' && status !== 'denied') return null;
  return (
    <ActionBanner
      icon="notifications-off-outline"
      message={t('weather.rules.notificationsOff')}
      action={{ label: t('weather.rules.turnOn'), onPress: status === 'denied' ? openSettings : request }}
    />
  );
}

/** The threshold rules, each with the first of `days` that triggers it. */
export function WeatherRules({ days }: { days: readonly DailyWeather[] }) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['weatherRules'], listWeatherRules);
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('weather.rules.add'),
    onPress: () => navigation.navigate('WeatherRuleForm'),
  };
  return (
    <Section title={t('weather.rules.title')} action={addAction}>
      <QueryContent query={query} variant="inline">
        {(rules) =>
          rules.length === 0 ? (
            <Card>
              <InlineNotice message={t('weather.rules.empty')} />
            </Card>
          ) : (
            <>
              <RowGroup>
                {rules.map((rule) => (
                  <RuleRow key={rule.id} rule={rule} days={days} />
                ))}
              </RowGroup>
              <NotificationsOffNotice />
            </>
          )
        }
      </QueryContent>
    </Section>
  );
}
