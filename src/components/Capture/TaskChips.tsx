import { useTranslation } from 'react-i18next';

import { REPEAT_RULES } from '../../domain/dates/recurrence';
import type { EntryChipsProps } from './entryChipsProps';
import { DateChip, OptionChip, RecordChip, TimeChip } from './ValueChips';

export function TaskChips({ entry, known, onChange }: EntryChipsProps<'task'>) {
  const { t } = useTranslation();
  return (
    <>
      <DateChip
        label={t('capture.fields.date')}
        value={entry.date}
        onChange={(date) => onChange({ date })}
        onRemove={() => onChange({ date: null })}
      />
      {entry.time !== null && (
        <TimeChip
          label={t('capture.fields.time')}
          value={entry.time}
          onChange={(time) => onChange({ time })}
          onRemove={() => onChange({ time: null })}
        />
      )}
      {entry.repeat !== 'none' && (
        <OptionChip
          label={t('capture.fields.repeat')}
          icon="repeat-outline"
          options={REPEAT_RULES}
          value={entry.repeat}
          getLabel={(rule) => t(`repeat.${rule}`)}
          onChange={(repeat) => onChange({ repeat })}
          onRemove={() => onChange({ repeat: 'none' })}
        />
      )}
      {entry.personId !== null && (
        <RecordChip
          label={t('capture.fields.person')}
          icon="person-outline"
          records={known.people}
          value={entry.personId}
          onChange={(personId) => onChange({ personId })}
          onRemove={() => onChange({ personId: null })}
        />
      )}
    </>
  );
}
