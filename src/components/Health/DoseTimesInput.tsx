import { useTranslation } from 'react-i18next';

import { MAX_DOSE_COUNT } from '../../domain/areas/health/schema';
import type { ClockTime } from '../../domain/dates/localDate';
import { DateTimeInput } from '../Form/DateTimeInput';
import { FieldFrame } from '../Form/FieldFrame';
import { Chip } from '../UI/Chip';
import { Inline } from '../UI/Stack';

const SUGGESTED_TIMES = ['08:00', '20:00', '14:00', '23:00'];
const FALLBACK_TIME = '12:00';

export interface DoseTimesInputProps {
  times: readonly ClockTime[];
  onChange(times: ClockTime[]): void;
}

export function DoseTimesInput({ times, onChange }: DoseTimesInputProps) {
  const { t } = useTranslation();
  const nextTime = SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? FALLBACK_TIME;

  function replaceTime(changedIndex: number, newTime: ClockTime | null) {
    onChange(times.flatMap((time, index) => (index === changedIndex ? (newTime ?? []) : time)));
  }

  return (
    <FieldFrame
      label={t('health.doses.times')}
      hint={t(times.length > 0 ? 'health.doses.timesHint' : 'health.doses.asNeededHint')}
    >
      {times.map((time, index) => (
        <DateTimeInput
          key={index}
          mode="time"
          label={t('health.doses.time', { number: index + 1 })}
          value={time}
          isOptional
          onChange={(newTime) => replaceTime(index, newTime)}
        />
      ))}
      {times.length < MAX_DOSE_COUNT && (
        <Inline>
          <Chip icon="add" label={t('health.doses.addTime')} onPress={() => onChange([...times, nextTime])} />
        </Inline>
      )}
    </FieldFrame>
  );
}
