export const MAKE_DAY = '';
