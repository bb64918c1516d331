import { useTranslation } from 'react-i18next';

import type { EntryChipsProps } from './entryChipsProps';
import { DateChip, RecordChip, TextChip } from './ValueChips';

export function TripChips({ entry, onChange }: EntryChipsProps<'trip'>) {
  const { t } = useTranslation();
  return (
    <>
      <TextChip
        label={t('capture.fields.destination')}
        icon="location-outline"
        value={entry.destination}
        onChange={(destination) => onChange({ destination })}
      />
      <DateChip
        label={t('capture.fields.startDate')}
        icon="airplane-outline"
        value={entry.startDate}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DateChip
        label={t('capture.fields.endDate')}
        icon="home-outline"
        value={entry.endDate}
        onChange={(endDate) => onChange({ endDate })}
      />
    </>
  );
}

export function PackingChips({ entry, known, onChange }: EntryChipsProps<'packing'>) {
  const { t } = useTranslation();
  return (
    <>
      <TextChip
        label={t('capture.fields.item')}
        icon="briefcase-outline"
        value={entry.item}
        onChange={(item) => onChange({ item })}
      />
      <RecordChip
        label={t('capture.fields.trip')}
        icon="airplane-outline"
        records={known.trips}
        value={entry.tripId}
        onChange={(tripId) => onChange({ tripId })}
      />
    </>
  );
}
