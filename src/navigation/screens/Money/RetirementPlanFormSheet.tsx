import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencyField } from '../../../components/Form/ChoiceFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { InitialFormData } from '../../../components/Form/InitialFormData';
import { MoneyField, NumberField } from '../../../components/Form/NumberField';
import { RetirementForecast } from '../../../components/Money/RetirementForecast';
import { Card } from '../../../components/UI/Card';
import { Columns } from '../../../components/UI/Columns';
import { Typography } from '../../../components/UI/Typography';
import {
  loadRetirementPlan,
  saveRetirementPlan,
  type RetirementPlan,
} from '../../../domain/areas/money/retirement';
import { retirementPlanSchema } from '../../../domain/areas/money/schema';
import type { RecordOf } from '../../../domain/records/collections';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';

const DEFAULT_RETURN_PCT = 5;
const DEFAULT_RETIRE_AGE = 65;
/** The height of the compact forecast, so that the fields stay still while a value is being retyped. */
const PREVIEW_HEIGHT = 164;

function LiveForecast({ control }: { control: Control<RetirementPlan> }) {
  const { t } = useTranslation();
  const { data: plan } = retirementPlanSchema.safeParse(useWatch({ control }));
  return (
    <Card variant="muted" style={styles.preview}>
      {plan ? (
        <RetirementForecast plan={plan} isCompact />
      ) : (
        <Typography tone="secondaryText" isCentered>
          {t('money.retirement.incomplete')}
        </Typography>
      )}
    </Card>
  );
}

function RetirementPlanForm({ plan }: { plan: RecordOf<'retirementPlan'> | null }) {
  const { t, settings } = useEnvironment();
  const { commitChanges } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const form = useRecordForm(
    retirementPlanSchema,
    plan ?? {
      currency: settings.currency,
      annualReturnPct: DEFAULT_RETURN_PCT,
      retireAge: DEFAULT_RETIRE_AGE,
    },
  );
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  return (
    <FormSheet
      title={t('money.retirement.plan')}
      form={form}
      onSubmit={(fields) => commitChanges(saveRetirementPlan(fields))}
      onDelete={plan ? () => deleteRecord(plan, { message: t('money.retirement.deleted') }) : undefined}
    >
      <LiveForecast control={control} />
      <Columns>
        <MoneyField
          control={control}
          name="currentBalanceMinor"
          label={t('money.retirement.balance')}
          currency={currency}
        />
        <MoneyField
          control={control}
          name="monthlyContributionMinor"
          label={t('money.retirement.contribution')}
          currency={currency}
        />
      </Columns>
      <Columns>
        <NumberField
          control={control}
          name="currentAge"
          label={t('money.retirement.currentAge')}
          keypad="integer"
        />
        <NumberField
          control={control}
          name="retireAge"
          label={t('money.retirement.retireAge')}
          keypad="integer"
        />
      </Columns>
      <Columns>
        <NumberField
          control={control}
          name="annualReturnPct"
          label={t('money.retirement.annualReturn')}
          suffix="%"
        />
        <CurrencyField control={control} name="currency" label={t('fields.currency')} />
      </Columns>
    </FormSheet>
  );
}

export function RetirementPlanFormSheet() {
  const { t } = useTranslation();
  return (
    <InitialFormData
      title={t('money.retirement.plan')}
      dataKey={['retirementPlan']}
      load={loadRetirementPlan}
    >
      {(plan) => <RetirementPlanForm plan={plan} />}
    </InitialFormData>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: PREVIEW_HEIGHT, justifyContent: 'center' },
});
