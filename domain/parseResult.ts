/** `error` is user-facing text that names the cause and the fix. */
export type ParseResult<Value> =
  | {value: Value; error?: undefined}
  | {value?: undefined; error: string};
