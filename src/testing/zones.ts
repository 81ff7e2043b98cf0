/** With and without daylight saving, on half hours, and with a change of clocks at midnight. */
export const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
];

/** Lasts until the end of the test. */
export const setZone = (zone: string) => globalThis.setProcessZone(zone);
