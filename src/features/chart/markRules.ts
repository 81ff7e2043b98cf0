import {SIZES, type ChartLayout} from './chartLayout';
import {describeMark} from './measures';

/** With room for fewer letters than this, a move does not say where to. */
const LEAST_LETTERS = 8;
const GAP = 3;

type MarkLabel = {text: string; maxWidth: number} & ({left: number} | {right: number});

/** Each name stands after its mark, or before it where there is more room. No two overlap. */
export function markLabels({marks, x}: ChartLayout, width: number, scale: number): MarkLabel[] {
  const letter = SIZES.digit * scale;
  let taken = 0;
  return marks.flatMap((mark, index): MarkLabel | [] => {
    const [name, at, next] = [describeMark(mark), x(mark.at), marks[index + 1]];
    const wanted = name.length * letter;
    const before = at - taken - 2 * GAP;
    const after = (next ? x(next.at) : width) - at - 2 * GAP;
    const follows = after >= Math.min(wanted, before);
    const maxWidth = follows ? after : before;
    const cramped = mark.kind === 'move' && maxWidth < LEAST_LETTERS * letter;
    const text = cramped ? 'Move' : name;
    const fits = maxWidth >= Math.min(text.length, LEAST_LETTERS) * letter;
    taken = fits && follows ? at + GAP + Math.min(wanted, after) : at;
    if (!fits) return [];
    return follows ? {text, maxWidth, left: at + GAP} : {text, maxWidth, right: width - at + GAP};
  });
}
