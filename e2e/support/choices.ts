import type {Page} from '@playwright/test';

const LABELS = ['Saltiness', 'Acidity', 'Flavor', 'Texture', 'Overall score'];

export const pick = (page: Page, group: string, choice: string | number) =>
  page
    .getByRole('radiogroup', {name: group, exact: true})
    .getByRole('radio', {name: `${choice}`, exact: true})
    .click();

/** The four ratings, then the overall score. */
export async function score(page: Page, ...scores: number[]) {
  for (const [index, label] of LABELS.entries()) await pick(page, label, scores[index]);
}
