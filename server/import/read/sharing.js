/**
 * Makes a function that gives one copy for all values with the same key. Days, crews, customers and
 * services come round again, and a large sheet takes far less memory so.
 * @returns {<Value>(value: Value, key?: unknown) => Value}
 */
export function sharing() {
  const copies = new Map();
  return (value, key = value) => copies.get(key) ?? (copies.set(key, value), value);
}
