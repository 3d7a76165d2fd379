import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SelectField, useInputStyles, type FieldProps } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/services';
import { useFormatters } from '../use-formatters';
import { useFormField, type FormFieldProps } from './use-form-field';

interface DateLimits {
  minimumDate?: string;
  maximumDate?: string;
}

interface DateFieldProps extends FieldProps, DateLimits {
  /** The value is YYYY-MM-DD for 'date' and HH:mm for 'time', or empty while unset. */
  mode?: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDateWithPattern, getToday } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <SelectField
      {...fieldProps}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      value={isDate && value ? formatDateWithPattern(value, 'EEE d MMM yyyy') : value}
      placeholder={t('forms.choose')}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          mode={mode}
          value={value || (isDate ? getToday() : '12:00')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectField>
  );
}

export function FormDateField<Values extends FieldValues>({
  mode,
  minimumDate,
  maximumDate,
  ...props
}: FormFieldProps<Values, string> & DateLimits & Pick<DateFieldProps, 'mode'>) {
  const { value, onChange, fieldProps } = useFormField<Values, string>(props);
  return (
    <DateField
      {...fieldProps}
      mode={mode}
      value={value}
      onChange={onChange}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
    />
  );
}

/** An ISO timestamp, picked as a date and a time in the organization's timezone. */
export function FormDateTimeField<Values extends FieldValues>({
  minimumDate,
  maximumDate,
  ...props
}: FormFieldProps<Values, string> & DateLimits) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const { DatePicker } = useServices();
  const { getLocalDate, getTimestamp, formatRelativeDate, formatTime } = useFormatters();
  const { value, onChange, fieldProps } = useFormField<Values, string>(props);
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const parts = { date: getLocalDate(value), time: formatTime(value) };
  const getPartLabel = (mode: 'date' | 'time') => t(`forms.${mode}Of`, { label: props.label });

  function renderPart(mode: 'date' | 'time', text: string) {
    return (
      <Touchable
        aria-label={`${getPartLabel(mode)}: ${text}`}
        onPress={() => setOpenMode(openMode === mode ? null : mode)}
        style={[
          styles.box,
          { flex: mode === 'date' ? 3 : 2 },
          fieldProps.error !== undefined && styles.invalidBox,
        ]}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
        <Text>{text}</Text>
      </Touchable>
    );
  }

  return (
    <Field {...fieldProps}>
      <Row>
        {renderPart('date', formatRelativeDate(parts.date))}
        {renderPart('time', parts.time)}
      </Row>
      {openMode && (
        <DatePicker
          key={openMode}
          label={getPartLabel(openMode)}
          mode={openMode}
          value={parts[openMode]}
          {...(openMode === 'date' && { minimumDate, maximumDate })}
          onChange={(part) =>
            onChange(
              openMode === 'date' ? getTimestamp(part, parts.time) : getTimestamp(parts.date, part),
            )
          }
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}
