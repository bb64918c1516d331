import { formatTimerLength } from '../../domain/areas/timers/countdown';
import type { CaptureEntry } from '../../domain/capture/captureEntry';
import type { KnownRecords } from '../../domain/capture/knownRecords';
import { useEnvironment } from '../../hooks/useEnvironment';
import type { EntryChipsProps } from './entryChipsProps';
import { BillChips, FuelChips } from './MoneyChips';
import { InteractionChips, PersonChips } from './PeopleChips';
import { TaskChips } from './TaskChips';
import { PackingChips, TripChips } from './TravelChips';
import { DateChip, NumberChip, TextChip } from './ValueChips';

function TimerChips({ entry, onChange }: EntryChipsProps<'timer'>) {
  const { t } = useEnvironment();
  return (
    <>
      <NumberChip
        label={t('capture.fields.minutes')}
        icon="timer-outline"
        value={entry.minutes}
        unit={t('capture.minuteUnit')}
        formatValue={(minutes) => formatTimerLength({ t }, Math.round(minutes * 60))}
        onChange={(minutes) => onChange({ minutes })}
      />
      <TextChip
        label={t('capture.fields.name')}
        icon="pricetag-outline"
        value={entry.label}
        onChange={(label) => onChange({ label })}
      />
    </>
  );
}

function DeliveryChips({ entry, onChange }: EntryChipsProps<'delivery'>) {
  const { t } = useEnvironment();
  return (
    <>
      <TextChip
        label={t('capture.fields.name')}
        icon="cube-outline"
        value={entry.label}
        onChange={(label) => onChange({ label })}
      />
      <TextChip
        label={t('capture.fields.carrier')}
        icon="business-outline"
        value={entry.carrier}
        onChange={(carrier) => onChange({ carrier })}
      />
      <DateChip
        label={t('capture.fields.date')}
        value={entry.date}
        onChange={(date) => onChange({ date })}
        onRemove={() => onChange({ date: null })}
      />
    </>
  );
}

function QuoteChips({ entry, onChange }: EntryChipsProps<'quote'>) {
  const { t } = useEnvironment();
  return (
    <TextChip
      label={t('capture.fields.author')}
      icon="person-outline"
      value={entry.body}
      onChange={(body) => onChange({ body })}
    />
  );
}

interface AnyEntryChipsProps {
  entry: CaptureEntry;
  known: KnownRecords;
  onChange(changes: Partial<CaptureEntry>): void;
}

/** The editable values of `entry`. Notes and ideas have none. */
export function EntryChips({ entry, ...props }: AnyEntryChipsProps) {
  switch (entry.target) {
    case 'task':
      return <TaskChips entry={entry} {...props} />;
    case 'quote':
      return <QuoteChips entry={entry} {...props} />;
    case 'person':
      return <PersonChips entry={entry} {...props} />;
    case 'interaction':
      return <InteractionChips entry={entry} {...props} />;
    case 'fuel':
      return <FuelChips entry={entry} {...props} />;
    case 'bill':
      return <BillChips entry={entry} {...props} />;
    case 'timer':
      return <TimerChips entry={entry} {...props} />;
    case 'packing':
      return <PackingChips entry={entry} {...props} />;
    case 'trip':
      return <TripChips entry={entry} {...props} />;
    case 'delivery':
      return <DeliveryChips entry={entry} {...props} />;
    default:
      return null;
  }
}
