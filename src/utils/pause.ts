/** With no time given, it only lets the screen draw and touches through. */
export function pause(milliseconds = 0): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}
