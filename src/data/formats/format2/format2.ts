import {CARE} from './care';
import {CAVES} from './caves';
import {ENTRIES} from './entries';
import {MAKE_DAY} from './makeDay';
import {SENSOR} from './sensor';

/** Takes a log from format 1 to format 2. Ranges are the table definitions' alone. */
export const FORMAT_2 = [CAVES, ENTRIES, SENSOR, MAKE_DAY, CARE].join(';\n');
