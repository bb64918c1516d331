import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import type { Countdown } from '../../../domain/areas/countdowns/queries';
import { countdownSchema } from '../../../domain/areas/countdowns/schema';
import { putRecord } from '../../../domain/records/changes';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

interface CountdownFormProps {
  countdown: Countdown | undefined;
  params: RouteParams['CountdownForm'];
}

function CountdownForm({ countdown, params }: CountdownFormProps) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(countdown?.id);
  const form = useRecordForm(
    countdownSchema,
    countdown ?? {
      title: params?.title ?? '',
      targetDate: readDateParameter(params?.targetDate) ?? undefined,
      targetTime: null,
    },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(countdown ? 'countdowns.edit' : 'countdowns.new')}
      form={form}
      onSubmit={(fields) => commitChanges([putRecord('countdown', id, fields)])}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!countdown} />
      <DateField
        control={control}
        name="targetDate"
        label={t('fields.date')}
        placeholder={t('countdowns.chooseDate')}
        hint={t('countdowns.dateHint')}
      />
      <TimeField control={control} name="targetTime" label={t('fields.time')} isOptional />
    </FormSheet>
  );
}

export function CountdownFormSheet({ route }: RouteProps<'CountdownForm'>) {
  return (
    <EditedRecord collection="countdown" id={route.params?.id}>
      {(countdown) => <CountdownForm countdown={countdown} params={route.params} />}
    </EditedRecord>
  );
}
