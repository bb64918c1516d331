import { ImportError } from '../importErrors';
import { cleanTitle } from '../importText';
import type { DateOrder, FuelEntry, ImportBatch, Numbered, ParseContext } from '../importTypes';
import { createPastDateReader } from '../table/dateCells';
import { createNumberReader } from '../table/numberCells';
import type { TableRow } from '../table/parseRows';
import {
  assertAlignedCells,
  createCellError,
  findColumn,
  readCell,
  requireCell,
  requireColumn,
  type Column,
  type Table,
  type TableFormat,
} from '../table/table';
import { visitRows } from '../visitRows';

const LITRES_PER_IMPERIAL_GALLON = 4.54609;

/** How one app lays out its fill-ups. */
interface FuelLayout extends Pick<FuelEntry, 'distanceUnit' | 'volumeUnit'> {
  columns: { date: Column; odometer: Column; volume: Column; price: Column | null; missed: Column | null };
  declaredOrder: DateOrder | null;
  /** Converts the volume column to `volumeUnit`. */
  volumeFactor: number;
  isUnitPrice: boolean;
  readVehicleName(row: TableRow): string;
  isFullTank(row: TableRow): boolean;
}

function readFlag(row: TableRow, column: Column | null): boolean {
  const text = readCell(row, column);
  if (!column || /^(?:0(?:[.,]0+)?|false|no|)$/i.test(text)) return false;
  if (/^(?:1(?:[.,]0+)?|true|yes)$/i.test(text)) return true;
  throw createCellError('invalidValue', row, column);
}

async function readFillUps(table: Table, layout: FuelLayout, context: ParseContext): Promise<ImportBatch> {
  const { rows } = table;
  const { columns, declaredOrder, distanceUnit, volumeUnit } = layout;
  const readDate = createPastDateReader({ rows, columns: [columns.date], declaredOrder }, context);
  const readNumber = createNumberReader(
    rows,
    [columns.odometer, columns.volume, columns.price],
    context.notation,
  );

  function readPositiveNumber(row: TableRow, column: Column): number {
    const value = readNumber(row, column);
    if (value <= 0) throw createCellError('invalidValue', row, column);
    return value;
  }

  const entries: Numbered<FuelEntry>[] = [];
  const skippedRows = await visitRows(rows, context.onProgress, (row) => {
    assertAlignedCells(table, row);
    const date = readDate(row, columns.date);
    const volume = readPositiveNumber(row, columns.volume);
    const price = columns.price && readCell(row, columns.price) ? readNumber(row, columns.price) : 0;
    entries.push({
      rowNumber: row.rowNumber,
      vehicleName: cleanTitle(layout.readVehicleName(row)),
      distanceUnit,
      volumeUnit,
      date,
      odometer: readPositiveNumber(row, columns.odometer),
      volume: volume * layout.volumeFactor,
      cost: layout.isUnitPrice ? volume * price : price,
      isFullTank: layout.isFullTank(row),
      isAfterMissedFill: readFlag(row, columns.missed),
    });
  });
  return { kind: 'fuel', entries, skippedRows };
}

/** Fuelly names its units only through the trip distance and volume columns. */
export const fuellyFormat: TableFormat = {
  signature: ['car_name', 'fuelup_date', 'partial_fuelup', 'missed_fuelup'],
  read(table, context) {
    const { header } = table;
    const vehicleColumn = requireColumn(header, 'car_name');
    const partialColumn = findColumn(header, 'partial_fuelup');
    const distanceColumn = requireColumn(header, 'miles', 'km', 'kilometers', 'kilometres');
    const columns = {
      date: requireColumn(header, 'fuelup_date'),
      odometer: requireColumn(header, 'odometer'),
      volume: requireColumn(header, 'gallons', 'litres', 'liters'),
      price: requireColumn(header, 'price'),
      missed: findColumn(header, 'missed_fuelup'),
    };
    const layout: FuelLayout = {
      columns,
      declaredOrder: null,
      distanceUnit: /miles/i.test(distanceColumn.name) ? 'mi' : 'km',
      volumeUnit: /gallons/i.test(columns.volume.name) ? 'gal' : 'L',
      volumeFactor: 1,
      isUnitPrice: true,
      readVehicleName: (row) => requireCell(row, vehicleColumn),
      isFullTank: (row) => !readFlag(row, partialColumn),
    };
    return readFillUps(table, layout, context);
  },
};

function isSectionTitle({ cells }: TableRow): boolean {
  const [value, ...otherValues] = cells.filter((cell) => cell.trim() !== '');
  return otherValues.length === 0 && /^[ "]*##/.test(value ?? '');
}

/** The "## Vehicle" section: a header and one row. */
function readFuelioVehicle(rows: TableRow[]): { name: string; declaredOrder: DateOrder | null } {
  const headerIndex = rows.findIndex((row) => findColumn(row, 'Name'));
  const [header, row] = [rows[headerIndex], rows[headerIndex + 1]];
  const name = header && row && !isSectionTitle(row) && readCell(row, findColumn(header, 'Name'));
  if (!name) throw new ImportError('missingColumn', { column: 'Name' });
  const dateFormat = readCell(row, findColumn(header, 'ImportCSVDateFormat'));
  if (dateFormat.startsWith('d')) return { name, declaredOrder: 'dayFirst' };
  return { name, declaredOrder: dateFormat.startsWith('M') ? 'monthFirst' : null };
}

/** A Fuelio backup is several tables, each under a "## Title" row. Only the vehicle and its log are read. */
export const fuelioFormat: TableFormat = {
  signature: ['Odo (km)', 'Odo (mi)', 'Full', 'Missed'],
  read({ header, rows }, context, precedingRows) {
    const { name, declaredOrder } = readFuelioVehicle(precedingRows);
    const fullColumn = requireColumn(header, 'Full');
    const columns = {
      date: requireColumn(header, 'Data', 'Date'),
      odometer: requireColumn(header, 'Odo (km)', 'Odo (mi)'),
      volume: requireColumn(
        header,
        'Fuel (litres)',
        'Fuel (liters)',
        'Fuel (us gallons)',
        'Fuel (uk gallons)',
      ),
      price: findColumn(header, 'Price'),
      missed: findColumn(header, 'Missed'),
    };
    const layout: FuelLayout = {
      columns,
      declaredOrder,
      distanceUnit: /mi/i.test(columns.odometer.name) ? 'mi' : 'km',
      volumeUnit: /us/i.test(columns.volume.name) ? 'gal' : 'L',
      volumeFactor: /uk/i.test(columns.volume.name) ? LITRES_PER_IMPERIAL_GALLON : 1,
      isUnitPrice: false,
      readVehicleName: () => name,
      isFullTank: (row) => readFlag(row, fullColumn),
    };
    const endIndex = rows.findIndex(isSectionTitle);
    return readFillUps({ header, rows: endIndex < 0 ? rows : rows.slice(0, endIndex) }, layout, context);
  },
};
