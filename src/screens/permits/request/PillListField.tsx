import type { FieldValues } from 'react-hook-form';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import type { Option } from '../../../components/OptionPicker';
import { Pill } from '../../../components/Pill';
import { useFormField, type FormFieldProps } from '../../../features/forms/use-form-field';

/** Any number of choices, as chips. */
export function PillListField<Values extends FieldValues>({
  options,
  ...props
}: FormFieldProps<Values, string[]> & { options: Option<string>[] }) {
  const { value: values, onChange, fieldProps } = useFormField<Values, string[]>(props);
  return (
    <Field {...fieldProps}>
      <Row wrap>
        {options.map(({ value, label }) => {
          const isSelected = values.includes(value);
          return (
            <Pill
              key={value}
              role="checkbox"
              icon={isSelected ? 'checkmark' : 'add'}
              label={label}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? values.filter((other) => other !== value) : [...values, value],
                )
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}
