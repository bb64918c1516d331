import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import { TextField } from '../../../components/Form/TextField';
import { Columns } from '../../../components/UI/Columns';
import { saveTimer, startNewTimer, type Timer } from '../../../domain/areas/timers/commands';
import { splitDuration } from '../../../domain/areas/timers/countdown';
import { durationSecSchema, timerFormSchema } from '../../../domain/areas/timers/schema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readNumberParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

const LENGTH_OPTIONS = { keypad: 'integer', placeholder: '0' } as const;

function buildDefaultValues(label: string, durationSec: number) {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return { label, hours: hours || null, minutes: minutes || null, seconds: seconds || null };
}

function TimerForm({ timer, params }: { timer: Timer | undefined; params: RouteParams['TimerForm'] }) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const linkedDurationSec = durationSecSchema.safeParse(readNumberParameter(params?.durationSec)).data ?? 0;
  const form = useRecordForm(
    timerFormSchema,
    buildDefaultValues(timer?.label ?? params?.label ?? '', timer?.durationSec ?? linkedDurationSec),
  );
  const { control } = form;

  function submitTimer({ label, hours, minutes, seconds }: z.output<typeof timerFormSchema>) {
    const setup = { label, durationSec: (hours ?? 0) * 3600 + (minutes ?? 0) * 60 + (seconds ?? 0) };
    return commitChanges((context) =>
      timer ? saveTimer(context, timer.id, setup) : startNewTimer(context, setup),
    );
  }

  return (
    <FormSheet
      title={t(timer ? 'timers.edit' : 'timers.new')}
      submitLabel={timer ? undefined : t('timers.actions.start')}
      form={form}
      onSubmit={submitTimer}
    >
      <TextField
        control={control}
        name="label"
        label={t('fields.name')}
        placeholder={t('timers.labelPlaceholder')}
      />
      <Columns>
        <NumberField {...LENGTH_OPTIONS} control={control} name="hours" label={t('timers.fields.hours')} />
        <NumberField
          {...LENGTH_OPTIONS}
          control={control}
          name="minutes"
          label={t('timers.fields.minutes')}
          autoFocus={!timer}
        />
        <NumberField
          {...LENGTH_OPTIONS}
          control={control}
          name="seconds"
          label={t('timers.fields.seconds')}
        />
      </Columns>
    </FormSheet>
  );
}

export function TimerFormSheet({ route }: RouteProps<'TimerForm'>) {
  return (
    <EditedRecord collection="timer" id={route.params?.id}>
      {(timer) => <TimerForm timer={timer} params={route.params} />}
    </EditedRecord>
  );
}
