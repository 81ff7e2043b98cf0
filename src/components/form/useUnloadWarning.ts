/** A phone app gets no say in being closed. See the web version. */
export function useUnloadWarning(_unsaved: boolean): void {}
