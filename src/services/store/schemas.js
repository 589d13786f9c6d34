import * as v from 'valibot';

/** Returns a schema for stored text that holds the JSON form of `valueSchema`. */
export function createJsonSchema(valueSchema) {
  return v.pipe(v.string(), v.parseJson(), valueSchema);
}

export function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}
