import * as z from 'zod';

import {defineTable} from '../schema/defineTable';
import {LENGTHS, MAX_CARD_DETAILS} from '../schema/ranges';
import {text} from '../schema/values';

const cardPrefsSchema = z.object({
  kind: z.enum(['new', 'aging', 'complete']),
  size: z.enum(['square', 'portrait', 'story', 'landscape']),
  details: z.array(text(LENGTHS.name)).max(MAX_CARD_DETAILS),
});
export type CardPrefs = z.infer<typeof cardPrefsSchema>;

export const CARD_TABLES = {
  cardPrefs: defineTable(cardPrefsSchema, {key: ['kind']}),
};
