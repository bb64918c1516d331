import { BILL_REPEAT_RULES } from '../../domain/areas/money/schema';
import { getCurrencyDigits, toMinorUnits } from '../../domain/numbers/money';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Typography } from '../UI/Typography';
import type { EntryChipsProps } from './entryChipsProps';
import { DateChip, NumberChip, OptionChip, RecordChip, TextChip } from './ValueChips';

interface AmountChipProps {
  entry: { amount: number | null; currency: string };
  onChange(changes: { amount: number | null }): void;
}

function AmountChip({ entry: { amount, currency }, onChange }: AmountChipProps) {
  const { t, formatter } = useEnvironment();
  return (
    <NumberChip
      label={t('capture.fields.amount')}
      icon="wallet-outline"
      value={amount}
      unit={formatter.getCurrencySymbol(currency)}
      fractionDigits={getCurrencyDigits(currency)}
      formatValue={(value) => formatter.formatMoney({ amountMinor: toMinorUnits(value, currency), currency })}
      onChange={(value) => onChange({ amount: value })}
    />
  );
}

export function FuelChips({ entry, known, onChange }: EntryChipsProps<'fuel'>) {
  const { t, formatter } = useEnvironment();
  return (
    <>
      <NumberChip
        label={t('capture.fields.volume')}
        icon="water-outline"
        value={entry.volume}
        unit={entry.volumeUnit}
        formatValue={(volume) => `${formatter.formatNumber(volume, 3)} ${entry.volumeUnit}`}
        onChange={(volume) => onChange({ volume })}
      />
      <AmountChip entry={entry} onChange={onChange} />
      <NumberChip
        label={t('capture.fields.odometer')}
        icon="speedometer-outline"
        value={entry.odometer}
        unit={entry.distanceUnit}
        formatValue={(odometer) => `${formatter.formatNumber(odometer)} ${entry.distanceUnit}`}
        onChange={(odometer) => onChange({ odometer })}
      />
      <DateChip label={t('capture.fields.date')} value={entry.date} onChange={(date) => onChange({ date })} />
      {entry.vehicleId === null ? (
        <Typography variant="caption" tone="secondaryText">
          {t('capture.newVehicle', { name: t('capture.defaultVehicleName') })}
        </Typography>
      ) : (
        <RecordChip
          label={t('capture.fields.vehicle')}
          icon="car-outline"
          records={known.vehicles}
          value={entry.vehicleId}
          onChange={(vehicleId) => onChange({ vehicleId })}
        />
      )}
    </>
  );
}

export function BillChips({ entry, onChange }: EntryChipsProps<'bill'>) {
  const { t } = useEnvironment();
  return (
    <>
      <TextChip
        label={t('capture.fields.name')}
        icon="receipt-outline"
        value={entry.name}
        onChange={(name) => onChange({ name })}
      />
      <AmountChip entry={entry} onChange={onChange} />
      <DateChip label={t('capture.fields.date')} value={entry.date} onChange={(date) => onChange({ date })} />
      <OptionChip
        label={t('capture.fields.repeat')}
        icon="repeat-outline"
        options={BILL_REPEAT_RULES}
        value={entry.repeat}
        getLabel={(rule) => (rule === 'none' ? t('capture.once') : t(`repeat.${rule}`))}
        onChange={(repeat) => onChange({ repeat })}
      />
    </>
  );
}
