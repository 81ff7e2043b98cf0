import type * as z from 'zod';

import * as entities from '../../model/entities';
import {InputError} from '../../utils/errors';

/** In an order where each table comes after those it links to. */
const SCHEMAS = {
  recipes: entities.recipeSchema,
  batches: entities.batchSchema,
  makeLogs: entities.makeLogSchema,
  agingEntries: entities.agingEntrySchema,
  careTasks: entities.careTaskSchema,
  taskCompletions: entities.taskCompletionSchema,
  tastings: entities.tastingSchema,
  tastingPhotos: entities.tastingPhotoSchema,
  cardPrefs: entities.cardPrefsSchema,
  timerStates: entities.timerStateSchema,
  sensorImports: entities.sensorImportSchema,
  sensorHours: entities.sensorHourSchema,
};

export type TableName = keyof typeof SCHEMAS;
export type Row<Name extends TableName> = z.infer<(typeof SCHEMAS)[Name]>;
export type AnyRow = Record<string, unknown>;

export interface TableShape {
  key: string[];
  /** The column that holds another table's `id`. Deleting that row deletes this one, or with `optional` unlinks it. */
  link?: {column: string; table: TableName; optional?: boolean};
  /** The column that names a file which the row owns. */
  photo?: string;
  instants?: string[];
  booleans?: string[];
  json?: string[];
}

const ofBatch = {column: 'batchId', table: 'batches'} as const;

export const TABLES: Record<TableName, TableShape> = {
  recipes: {key: ['id'], json: ['defaults']},
  batches: {
    key: ['id'],
    link: {column: 'recipeId', table: 'recipes', optional: true},
    instants: ['createdAt', 'updatedAt'],
  },
  makeLogs: {key: ['batchId'], link: ofBatch},
  agingEntries: {key: ['id'], link: ofBatch, photo: 'photoPath', instants: ['takenAt']},
  careTasks: {key: ['id'], link: ofBatch, booleans: ['paused']},
  taskCompletions: {
    key: ['id'],
    link: {column: 'taskId', table: 'careTasks'},
    instants: ['doneAt'],
  },
  tastings: {key: ['batchId'], link: ofBatch, instants: ['tastedAt']},
  tastingPhotos: {key: ['id'], link: ofBatch, photo: 'path'},
  cardPrefs: {key: ['kind'], json: ['details']},
  timerStates: {
    key: ['batchId'],
    link: ofBatch,
    instants: ['endsAt', 'startedAt', 'cutAt', 'preFlocEndsAt'],
    booleans: ['running'],
  },
  sensorImports: {key: ['id'], link: ofBatch, instants: ['importedAt', 'firstAt', 'lastAt']},
  sensorHours: {
    key: ['importId', 'hourAt'],
    link: {column: 'importId', table: 'sensorImports'},
    instants: ['hourAt'],
  },
};

export const TABLE_NAMES = Object.keys(SCHEMAS) as TableName[];

export function columnsOf(table: TableName): string[] {
  return Object.keys(SCHEMAS[table].shape);
}

/** The tables that link straight to this one. */
export function childrenOf(table: TableName): TableName[] {
  return TABLE_NAMES.filter(name => TABLES[name].link?.table === table);
}

/** The row with absent optional fields filled in, or an `InputError` that names the first bad field. */
export function checkRow<Name extends TableName>(table: Name, row: unknown): Row<Name> {
  const {data, error} = SCHEMAS[table].safeParse(row);
  const issue = error?.issues[0];
  if (issue) throw new InputError(issue.message, issue.path.at(-1)?.toString());
  return data as Row<Name>;
}
