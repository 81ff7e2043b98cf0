import {NOW} from './fixtures';
import {readSensorFile} from '../data/sensor/reader/readSensorFile';
import {hoursOf, portionFor} from '../data/sensor/sensorRules';

export const noPace = async () => undefined;

function aFile(content: string | Uint8Array, name = 'cave.csv') {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => undefined,
  };
}

/** The file as it was read, with the totals and hours of a batch that is older than all its rows. */
export async function readCsv(content: string | Uint8Array, answers = {}) {
  const file = await readSensorFile(aFile(content), answers, NOW, noPace);
  const {quarters = [], faults} = file.readings ?? {};
  const {total} = portionFor({makeDate: '1900-01-01', completedDate: null}, quarters);
  const hours = hoursOf('owner', 'import', quarters).sort((a, b) => a.hourAt - b.hourAt);
  return {...file, quarters, faults, total, hours};
}
