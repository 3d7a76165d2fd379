import { useTranslation } from 'react-i18next';
import type { IconName } from '../types/icon-name';
import { useOptionPicker, type Option } from './OptionPicker';
import { Pill } from './Pill';

interface FilterPillProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Undefined while the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  icon?: IconName;
}

export function FilterPill<Value>({
  label,
  options,
  value,
  onChange,
  icon,
}: FilterPillProps<Value>) {
  const { t } = useTranslation();
  const { pickOption } = useOptionPicker();

  async function pickValue() {
    const allOptions: Option<Value | null>[] = [
      { value: null, label: t('common.all') },
      ...options,
    ];
    const pickedValue = await pickOption(label, allOptions, value ?? null);
    if (pickedValue !== undefined) onChange(pickedValue ?? undefined);
  }

  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Pill
      role="button"
      icon={icon}
      label={selectedLabel ?? label}
      isSelected={value !== undefined}
      onPress={pickValue}
    />
  );
}
