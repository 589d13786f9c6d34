/** Returns true if `object` has the same value as `fields` for every key of `fields`. */
export function hasSameFields(object, fields) {
  return Object.keys(fields).every((key) => object[key] === fields[key]);
}
