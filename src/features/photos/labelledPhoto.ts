export interface LabelledPhoto {
  path: string;
  /** Short, such as "Day 12" or "Cross-section". */
  label: string;
  detail?: string;
}
