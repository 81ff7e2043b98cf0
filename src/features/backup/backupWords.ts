import type {VerifiedBackup} from '../../data/backup/verifyBackup';
import type {TableName} from '../../data/database/tables';
import type {Services} from '../../data/services';
import {formatDateTime} from '../../utils/dateFormat';
import {countOf} from '../../utils/numbers';

const COUNTED: [TableName, one: string, many: string][] = [
  ['batches', 'batch', 'batches'],
  ['recipes', 'recipe', 'recipes'],
  ['agingEntries', 'aging entry', 'aging entries'],
];

function contents(counts: number[], photos: number): string {
  const records = COUNTED.map(([, one, many], index) => countOf(counts[index] ?? 0, one, many));
  return [...records, countOf(photos, 'photo')].join(', ');
}

/** What "Replace all" would bring and what it would delete. */
export async function describeReplacement(
  {repository}: Services,
  {exportedAt, rows, photos, missingCount}: VerifiedBackup,
): Promise<string> {
  const here = await repository.read(async db =>
    contents(
      await Promise.all(COUNTED.map(([table]) => db[table].count())),
      (await db.photoPaths()).length,
    ),
  );
  const there = contents(
    COUNTED.map(([table]) => rows[table].length),
    photos.size,
  );
  const title = exportedAt === null ? 'Backup' : `Backup of ${formatDateTime(exportedAt)}`;
  const gaps = missingCount > 0 ? ` It was made without ${countOf(missingCount, 'photo')}.` : '';
  return [
    `${title}\n${there}.${gaps}`,
    `On this device: ${here}.`,
    'The log on this device is deleted and its timers stop. This cannot be undone.',
  ].join('\n\n');
}

export const describeMissing = (count: number): string =>
  `${countOf(count, 'photo')} could not be read on this device. The backup file holds everything else.`;

export const describeFound = (count: number): string =>
  `This device holds ${countOf(count, 'photo')} from an earlier log whose records are gone.`;
