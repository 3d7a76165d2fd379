import type { Option } from '../components/OptionPicker';

/** One option for each value of a generated API enum, in the enum's order. */
export function createEnumOptions<Value>(
  enumObject: Record<string, Value>,
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return Object.values(enumObject).map((value) => ({ value, label: getLabel(value) }));
}

/** One option for each named record, such as a site or a checklist. Its value is the record's id. */
export function createRecordOptions(records: { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
