export const CARE = '';
