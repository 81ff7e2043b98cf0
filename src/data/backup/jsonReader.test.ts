import * as fc from 'fast-check';

import {createJsonReader} from './jsonReader';

function readerOf(text, pieceLength) {
  let at = 0;
  return createJsonReader(async () =>
    at < text.length ? text.slice(at, (at += pieceLength)) : null,
  );
}

/** An object of arrays, as the reader sees it. Members named "skip" are passed over. */
async function walk(json) {
  const members = [];
  while (await json.more('{}')) {
    const key = await json.key();
    if (key === 'skip') {
      await json.skip();
      continue;
    }
    const items = [];
    while (await json.more('[]')) items.push(await json.value());
    members.push([key, items]);
  }
  if (await json.peek()) throw new Error('Not at the end');
  return Object.fromEntries(members);
}

const tricky = fc.string({unit: fc.constantFrom(...'"\\{}[],: a\n🧀')});
const value = fc.oneof(
  fc.jsonValue({maxDepth: 3}),
  tricky,
  fc.array(fc.dictionary(tricky, tricky)),
);
const lists = fc.dictionary(tricky, fc.array(value, {maxLength: 4}), {maxKeys: 3});
const pieceLength = fc.integer({min: 1, max: 40});

test('reads what JSON.parse reads, wherever the pieces are cut', async () => {
  await fc.assert(
    fc.asyncProperty(lists, value, pieceLength, fc.nat(2), async (data, skip, length, indent) => {
      const text = JSON.stringify({skip, ...data}, null, indent);
      expect(await walk(readerOf(text, length))).toEqual(JSON.parse(JSON.stringify(data)));
    }),
    {numRuns: 300},
  );
});

test('refuses what JSON.parse refuses', async () => {
  const slip = fc.constantFrom('', ...'"\\{}[],:x');
  await fc.assert(
    fc.asyncProperty(lists, fc.nat(), slip, pieceLength, async (data, place, put, length) => {
      const whole = JSON.stringify(data);
      const at = place % whole.length;
      const text = whole.slice(0, at) + put + whole.slice(at + 1);
      const read = await walk(readerOf(text, length)).catch(() => null);
      if (read) expect(read).toEqual(JSON.parse(text));
    }),
    {numRuns: 1000},
  );
});
