import Papa from 'papaparse';

import type {Batch} from '../../data/batches/batchTables';
import type {EntryKey} from '../../data/entries/entryQueries';
import type {AgingEntry} from '../../data/entries/entryTables';
import type {Services} from '../../data/services';
import {formatNumber} from '../../utils/numbers';
import {degreeSign, fromCelsius, type TemperatureUnit} from '../../utils/units';
import {toWall} from '../../utils/zone';

const PAGE_SIZE = 500;
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

type Line = (string | null)[];

function lineOf(entry: AgingEntry, unit: TemperatureUnit, decimalComma: boolean): Line {
  const {takenAt, tempC, humidityPct, weightG, memo} = entry;
  const number = (value: number | null): string | null =>
    value === null ? null : String(Number(value.toFixed(4))).replace('.', decimalComma ? ',' : '.');
  return [
    new Date(toWall(takenAt)).toISOString().slice(0, 19).replace('T', ' '),
    number(tempC === null ? null : fromCelsius(tempC, unit)),
    number(humidityPct),
    number(weightG),
    // Papa's own escaping would also turn negative numbers into text.
    memo && FORMULA.test(memo) ? `'${memo}` : memo,
  ];
}

/**
 * Shares a batch's typed entries as a CSV file, newest first. Where the decimal sign is a comma,
 * spreadsheets expect semicolons between cells.
 */
export async function exportReadings(
  {documents, repository}: Services,
  batch: Batch,
  unit: TemperatureUnit,
  decimalComma = formatNumber(0.5).includes(','),
): Promise<void> {
  const delimiter = decimalComma ? ';' : ',';
  const header = [
    'Time',
    `Temperature (${degreeSign(unit)})`,
    'Humidity (%)',
    'Weight (g)',
    'Memo',
  ];
  const quotes = header.map(name => name === 'Memo');
  const file = await documents.create(`${batch.name} readings`, 'csv');
  const write = (text: string): Promise<void> =>
    file.append(new TextEncoder().encode(`${text}\r\n`));
  try {
    // Without the byte order mark, Excel garbles the degree sign and accents.
    await write(Papa.BYTE_ORDER_MARK + header.join(delimiter));
    let after: EntryKey | null = null;
    do {
      const page: AgingEntry[] = await repository.read(db =>
        db.entryPage({batchId: batch.id, after, limit: PAGE_SIZE}),
      );
      const lines = page.map(entry => lineOf(entry, unit, decimalComma));
      if (lines.length > 0) await write(Papa.unparse(lines, {delimiter, quotes}));
      after = page[PAGE_SIZE - 1] ?? null;
    } while (after);
    await file.share();
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}
