import {SIZES, type ChartLayout} from './chartLayout';
import {describeMark} from './measures';

/** A name with less room than this many letters is left out. */
const LEAST_LETTERS = 6;
const GAP = 3;

type MarkLabel = {text: string; maxWidth: number} & ({left: number} | {right: number});

/** Each name stands after its mark, or before it where there is more room. No two overlap. */
export function markLabels({marks, x}: ChartLayout, width: number, scale: number): MarkLabel[] {
  const letter = SIZES.digit * scale;
  let taken = 0;
  return marks.flatMap((mark, index): MarkLabel | [] => {
    const [text, at, next] = [describeMark(mark), x(mark.at), marks[index + 1]];
    const wanted = text.length * letter;
    const before = at - taken - 2 * GAP;
    const after = (next ? x(next.at) : width) - at - 2 * GAP;
    const follows = after >= Math.min(wanted, before);
    const maxWidth = follows ? after : before;
    const fits = maxWidth >= Math.min(wanted, LEAST_LETTERS * letter);
    taken = fits && follows ? at + GAP + Math.min(wanted, after) : at;
    if (!fits) return [];
    return follows ? {text, maxWidth, left: at + GAP} : {text, maxWidth, right: width - at + GAP};
  });
}
