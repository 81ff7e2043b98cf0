import {eachPiece, tidy} from './csvRows';
import {timeCell, type Layout} from './layout';
import {memoize} from './memoize';
import {DATE_ORDERS, datePart, meaningsOf, type DateMeanings, type DateOrder} from './timeParts';
import type {IncomingFile} from '../../../services/documents/types';
import type {Pace} from '../../../utils/pacing';

/** A date from the file that can be read in several orders, and what it means in each. */
export interface DateDoubt {
  date: string;
  orders: DateOrder[];
  meanings: DateMeanings;
}

const PATTERNS = {
  dayFirst: /\bdd?\W+mm?\W+yy/i,
  monthFirst: /\bmm?\W+dd?\W+yy/i,
  yearFirst: /yy\W+mm?\W+d/i,
};

/**
 * Reads on until a date rules out all orders but one. Failing that, a pattern in the header decides.
 * Null if the dates need no order.
 */
export async function findDateOrder(
  file: IncomingFile,
  layout: Layout,
  pace: Pace,
): Promise<DateOrder | DateDoubt | null> {
  let orders: DateOrder[] = [...DATE_ORDERS];
  let doubt: Omit<DateDoubt, 'orders'> | undefined;
  let plain = false;

  const weigh = memoize(date => {
    const meanings = meaningsOf(date);
    const possible = orders.filter(order => meanings[order]);
    if (possible.length === 0) return null;
    orders = possible;
    if (new Set(orders.map(order => meanings[order])).size > 1) doubt ??= {date, meanings};
    // Dates such as 2026-01-31 mean the same in every order.
    else plain = orders.length === DATE_ORDERS.length;
    return null;
  });

  let head = '\n';
  await eachPiece(file, layout.delimiter, async (rows, before, share) => {
    for (const row of rows.slice(Math.max(0, layout.skip - before))) {
      const cell = timeCell(row, layout);
      if (cell.startsWith(head)) continue;
      head = cell.slice(0, cell.indexOf(':') + 1) || '\n';
      weigh(tidy(datePart(cell)));
    }
    await pace(share);
    return orders.length > 1 && (!plain || doubt !== undefined);
  });

  if (orders.length === 1) return orders[0]!;
  if (!doubt) return null;
  const title = layout.header[layout.time]!;
  return orders.find(order => PATTERNS[order].test(title)) ?? {...doubt, orders};
}
