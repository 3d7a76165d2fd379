/** The entries of `values` that differ from `storedValues`. Both must list nested keys in the same order. */
export function pickChangedFields<Values extends object>(
  storedValues: Partial<Record<keyof Values, unknown>>,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(storedValues[field]))
      changedFields[field] = values[field];
  }
  return changedFields;
}
