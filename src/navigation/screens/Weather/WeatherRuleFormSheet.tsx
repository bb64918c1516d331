import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import {
  getDirection,
  getSuggestedRule,
  saveWeatherRule,
  toDisplayRule,
  toStoredRule,
  type WeatherRule,
} from '../../../domain/areas/weather/rules';
import {
  WEATHER_METRICS,
  WEATHER_OPERATORS,
  weatherRuleSchema,
  type WeatherMetric,
} from '../../../domain/areas/weather/schema';
import { getUnitSymbol } from '../../../domain/areas/weather/units';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useSettings } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter } from '../../linkParameters';
import type { RouteProps } from '../../routeDefinition';

/** The form holds the threshold in the user's units. */
function WeatherRuleForm({
  rule,
  initialMetric,
}: {
  rule: WeatherRule | undefined;
  initialMetric: WeatherMetric;
}) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const { units } = useSettings();
  const deleteRecord = useDeleteRecord();
  const id = useRecordId(rule?.id);
  const getInitialValues = (metric: WeatherMetric) =>
    rule?.metric === metric ? toDisplayRule(rule, units) : getSuggestedRule(metric, units);
  const form = useRecordForm(weatherRuleSchema, getInitialValues(rule?.metric ?? initialMetric));
  const { control } = form;
  const metric = useWatch({ control, name: 'metric' });

  // A threshold has no meaning for another metric: 60% must not become 60 °C.
  const resetThreshold = useEffectEvent(() => {
    const { op, value } = getInitialValues(metric);
    form.setValue('op', op);
    form.setValue('value', value);
    form.clearErrors('value');
  });
  useEffect(() => resetThreshold(), [metric]);

  return (
    <FormSheet
      title={t(rule ? 'weather.rules.edit' : 'weather.rules.new')}
      form={form}
      onSubmit={(fields) =>
        commitChanges((context) => saveWeatherRule(context, id, toStoredRule(fields, units, rule)))
      }
      onDelete={rule && (() => deleteRecord(rule, { message: t('weather.rules.deleted') }))}
    >
      <ChoiceField
        control={control}
        name="metric"
        label={t('weather.rules.metric')}
        options={WEATHER_METRICS}
        getLabel={(option) => t(`weather.rules.subjects.${option}`)}
      />
      <ChoiceField
        control={control}
        name="op"
        label={t('weather.rules.direction')}
        options={WEATHER_OPERATORS}
        getLabel={(op) => t(`weather.rules.directions.${getDirection(op)}`)}
      />
      <NumberField
        key={metric}
        control={control}
        name="value"
        label={t('weather.rules.threshold')}
        hint={t('weather.rules.hint')}
        suffix={getUnitSymbol(metric, units)}
        keypad={metric === 'tempHigh' || metric === 'tempLow' ? 'signed' : 'decimal'}
      />
    </FormSheet>
  );
}

export function WeatherRuleFormSheet({ route }: RouteProps<'WeatherRuleForm'>) {
  const initialMetric = readChoiceParameter(route.params?.metric, WEATHER_METRICS) ?? 'rainChance';
  return (
    <EditedRecord collection="weatherRule" id={route.params?.id}>
      {(rule) => <WeatherRuleForm rule={rule} initialMetric={initialMetric} />}
    </EditedRecord>
  );
}
