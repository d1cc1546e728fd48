/** `error` is a message for the user. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };
