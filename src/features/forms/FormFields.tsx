import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SelectField } from '../../components/Field';
import { Row } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { useOptionPicker, type Option } from '../../components/OptionPicker';
import { Pill } from '../../components/Pill';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useUser } from '../../store/session-store';
import type { IconName } from '../../types/icon-name';
import { createRecordOptions } from '../options';
import { useFormField, type FormFieldProps } from './use-form-field';

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormFieldProps<Values, string> & Omit<TextFieldProps, 'value'>) {
  const { value, onChange, onBlur, fieldProps } = useFormField<Values, string>({
    control,
    name,
    label: inputProps.label,
  });
  const { fieldRef, error } = fieldProps;
  return (
    <TextField
      {...inputProps}
      ref={fieldRef}
      error={error}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormSwitchField<Values extends FieldValues>(
  props: FormFieldProps<Values, boolean> & { icon?: IconName },
) {
  const { value, onChange } = useFormField<Values, boolean>(props);
  return (
    <SwitchRow
      title={props.label}
      subtitle={props.hint}
      icon={props.icon}
      value={value}
      onChange={onChange}
    />
  );
}

type ChoiceValue = string | number | null | undefined;

interface ChoiceProps {
  options: Option<NonNullable<ChoiceValue>>[];
  icon?: IconName;
}

/** One choice among at most six, as chips. */
export function FormChipField<Values extends FieldValues>({
  options,
  ...props
}: FormFieldProps<Values, ChoiceValue> & ChoiceProps) {
  const { value, onChange, fieldProps } = useFormField<Values, ChoiceValue>(props);
  const description = options.find((option) => option.value === value)?.description;
  return (
    <Field {...fieldProps} hint={description ?? props.hint}>
      <Row role="radiogroup" aria-label={props.label} wrap>
        {options.map((option) => (
          <Pill
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One choice from a sheet. For people, pass `useUserOptions(siteId)`. */
export function FormSelectField<Values extends FieldValues>({
  options,
  icon,
  ...props
}: FormFieldProps<Values, ChoiceValue> & ChoiceProps) {
  const { t } = useTranslation();
  const { pickOption } = useOptionPicker();
  const { value, onChange, fieldProps } = useFormField<Values, ChoiceValue>(props);

  async function pickValue() {
    const pickedValue = await pickOption(props.label, options, value ?? undefined);
    if (pickedValue !== undefined) onChange(pickedValue);
  }

  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <SelectField
      {...fieldProps}
      icon={icon}
      value={selectedLabel}
      placeholder={t('forms.choose')}
      onPress={pickValue}
    />
  );
}

const MAX_LISTED_LABEL_COUNT = 5;

interface MultiSelectProps {
  options: Option<string>[];
  icon?: IconName;
  maxCount?: number;
}

/** Several choices from a sheet. */
export function FormMultiSelectField<Values extends FieldValues>({
  options,
  icon,
  maxCount,
  ...props
}: FormFieldProps<Values, string[]> & MultiSelectProps) {
  const { t } = useTranslation();
  const { pickOptions } = useOptionPicker();
  const { value, onChange, fieldProps } = useFormField<Values, string[]>(props);
  const selectedOptions = options.filter((option) => value.includes(option.value));

  async function pickValues() {
    // A value that is no longer an option could not be unticked, so it is dropped here.
    const pickedValues = await pickOptions(
      props.label,
      options,
      selectedOptions.map((option) => option.value),
      maxCount,
    );
    if (pickedValues) onChange(pickedValues);
  }

  const names = selectedOptions
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((option) => option.label)
    .join(', ');
  const unlistedCount = selectedOptions.length - MAX_LISTED_LABEL_COUNT;
  return (
    <SelectField
      {...fieldProps}
      icon={icon}
      value={unlistedCount > 0 ? t('forms.andMore', { names, unlistedCount }) : names}
      placeholder={t('forms.choose')}
      onPress={pickValues}
    />
  );
}

/** Renders nothing for a user with one site, which is the form's default. */
export function FormSiteField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, ChoiceValue>, 'label'>,
) {
  const { t } = useTranslation();
  const { sites } = useUser();
  if (sites.length < 2) return null;
  const options = createRecordOptions(sites);
  return (
    <FormSelectField
      {...props}
      label={t('common.site')}
      icon="business-outline"
      options={options}
    />
  );
}
