/** The fields of `values` that differ from `originalValues`. Both must list nested keys in the same order. */
export function pickChangedFields<Values extends object>(
  originalValues: Values,
  values: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in values) {
    if (JSON.stringify(values[field]) !== JSON.stringify(originalValues[field]))
      changedFields[field] = values[field];
  }
  return changedFields;
}
