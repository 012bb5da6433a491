/**
 * Builds a WHERE condition from the `filters` that are set. `conditionBuilders` maps each filter name to
 * `(value, bind) => sql`, where `bind(value)` adds a parameter and returns its placeholder.
 */
export function buildCondition(conditionBuilders, filters) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `(${conditionBuilders[name](value, bind)})`);
  return { condition: conditions.join(' AND '), values, bind };
}
