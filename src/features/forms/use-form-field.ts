import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

/** Binds a field component to the form value at `name`, whose type is `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function useFormField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const value: Value = field.value;
  const onChange: (newValue: Value) => void = field.onChange;
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  return {
    value,
    onChange,
    onBlur: field.onBlur,
    fieldProps: { label, hint, error, fieldRef: field.ref },
  };
}
