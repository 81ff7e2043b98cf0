import * as fc from 'fast-check';

import {markLabels} from './markRules';

const WIDTH = 358;
const labelsOf = marks => markLabels({marks, x: at => at}, WIDTH, 1);
const move = at => ({at, kind: 'move', cave: 'Kitchen fridge'});

test('a name turns inwards at the edge, and shortens between close marks', () => {
  expect(labelsOf([move(350)])).toMatchObject([{text: 'To Kitchen fridge', right: 11}]);
  expect(labelsOf([move(30), move(75), move(80)]).map(({text}) => text)).toEqual([
    'Move',
    'To Kitchen fridge',
  ]);
});

test('names stay inside the chart and clear of each other', () => {
  const mark = fc.tuple(fc.integer({min: 27, max: 352}), fc.boolean());
  fc.assert(
    fc.property(fc.array(mark), found => {
      const marks = found.map(([at, cut]) => (cut ? {at, kind: 'cut'} : move(at)));
      let taken = 0;
      for (const {text, maxWidth, left, right} of labelsOf(marks.sort((a, b) => a.at - b.at))) {
        const width = Math.min(maxWidth, text.length * 7.5);
        const start = left ?? WIDTH - right - width;
        expect(start).toBeGreaterThanOrEqual(taken);
        taken = start + width;
      }
      expect(taken).toBeLessThanOrEqual(WIDTH);
    }),
  );
});
