/** A `catch` handler for best-effort work that has no user to report to. */
export const ignoreError = (): void => {};
