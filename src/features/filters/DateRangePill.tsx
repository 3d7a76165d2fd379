import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/Sheet';
import { DateField } from '../forms/DateFields';
import { useFormatters } from '../use-formatters';

/** Both dates are inclusive. An undefined date leaves that end open. */
export interface DateRange {
  from?: string;
  to?: string;
}

interface DateRangeFormProps {
  range: DateRange;
  presets: (DateRange & { label: string })[];
  onChange: (range: DateRange) => void;
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

function DateRangeForm({ range, presets, onChange }: DateRangeFormProps) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const allPresets: typeof presets = [{ label: t('period.anyDate') }, ...presets];
  return (
    <>
      <Row role="radiogroup" wrap>
        {allPresets.map((preset) => (
          <Pill
            key={preset.label}
            label={preset.label}
            isSelected={isSameRange(preset, { from, to })}
            onPress={() => onChange({ from: preset.from, to: preset.to })}
          />
        ))}
      </Row>
      <DateField label={t('period.from')} value={from ?? ''} maximumDate={to} onChange={setFrom} />
      <DateField label={t('period.to')} value={to ?? ''} minimumDate={from} onChange={setTo} />
      <Button label={t('period.apply')} onPress={() => onChange({ from, to })} />
    </>
  );
}

/** A filter by one of `presets` or by chosen dates. It shows `label` while it is off. */
export function DateRangePill({
  label,
  range,
  presets,
  onChange,
}: DateRangeFormProps & { label: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openSheet = useSheet();
  const { from, to } = range;

  function describeRange(): string {
    const preset = presets.find((candidate) => isSameRange(candidate, range));
    if (preset) return preset.label;
    if (from && to)
      return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
    if (from) return t('period.fromDate', { date: formatDate(from) });
    return to ? t('period.untilDate', { date: formatDate(to) }) : label;
  }

  async function pickRange() {
    const pickedRange = await openSheet<DateRange>({ title: label }, (close) => (
      <DateRangeForm range={range} presets={presets} onChange={close} />
    ));
    if (pickedRange) onChange(pickedRange);
  }

  return (
    <Pill
      role="button"
      icon="calendar-outline"
      label={describeRange()}
      isSelected={Boolean(from ?? to)}
      onPress={pickRange}
    />
  );
}
