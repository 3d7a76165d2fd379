import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../theme/theme-context';

/** `value` is wall-clock text, YYYY-MM-DD or HH:mm, so the phone's timezone cannot shift it. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** While mounted, it is a dialog on Android and an inline picker on iOS. */
export function NativeDatePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const { i18n } = useTranslation();
  const theme = useTheme();
  const isDate = mode === 'date';
  const iosDisplay = isDate ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={parseISO(isDate ? `${value}T12:00` : `2000-01-01T${value}`)}
      minimumDate={minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined}
      maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
      is24Hour
      locale={i18n.language === 'es' ? 'es-ES' : 'en-GB'}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      accentColor={theme.colors.accent}
      onValueChange={(_event, date) => {
        if (isDate || Platform.OS === 'android') onClose();
        onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
      }}
      onDismiss={onClose}
    />
  );
}
