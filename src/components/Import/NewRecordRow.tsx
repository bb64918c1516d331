import { formatAnnualDate } from '../../domain/areas/people/annualDate';
import type { NewRecord } from '../../domain/imports/importTypes';
import type { Localizer } from '../../domain/records/defineCollection';
import { useEnvironment } from '../../hooks/useEnvironment';
import { joinDetails } from '../../utils/text';
import { Row, type RowProps } from '../UI/Row';

function buildRowProps(record: NewRecord, { t, formatter }: Localizer): RowProps {
  const { formatDate, formatDay, formatMoney, formatNumber, formatTime } = formatter;
  switch (record.collection) {
    case 'person': {
      const { name, birthday, phone } = record.fields;
      const unbrokenPhone = phone.replaceAll(' ', '\u00a0');
      const subtitle = joinDetails(birthday && formatAnnualDate(formatter, birthday), unbrokenPhone);
      return { area: 'people', icon: 'person-outline', title: name, subtitle };
    }
    case 'task': {
      const { title, dueDate, dueTime, repeat } = record.fields;
      const subtitle = joinDetails(
        dueDate && formatDay(dueDate),
        dueTime && formatTime(dueTime),
        repeat !== 'none' && t(`repeat.${repeat}`),
      );
      return { area: 'tasks', title, subtitle };
    }
    case 'salesDay': {
      const { date, units, proceedsMinor, currency } = record.fields;
      return {
        area: 'money',
        title: formatDate(date, 'shortWithYear'),
        subtitle: t('imports.preview.units', { count: units, total: formatNumber(units) }),
        value: formatMoney({ amountMinor: proceedsMinor, currency }),
      };
    }
    case 'vehicle':
      return { area: 'garage', title: record.fields.name, subtitle: t('imports.preview.newVehicle') };
    case 'fuelLog': {
      const { vehicle, fields } = record;
      return {
        area: 'garage',
        icon: 'water-outline',
        title: formatDate(fields.date, 'shortWithYear'),
        subtitle: joinDetails(
          vehicle.name,
          `${formatNumber(fields.volume, 2)} ${vehicle.volumeUnit}`,
          `${formatNumber(fields.odometer)} ${vehicle.distanceUnit}`,
        ),
        value: formatMoney({ amountMinor: fields.costMinor, currency: fields.currency }),
      };
    }
  }
}

export function NewRecordRow({ record }: { record: NewRecord }) {
  return <Row {...buildRowProps(record, useEnvironment())} />;
}
