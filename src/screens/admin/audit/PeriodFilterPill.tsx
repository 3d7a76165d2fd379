import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { useSheet } from '../../../components/Sheet';
import { DateField } from '../../../features/forms/DateFields';
import { useFormatters } from '../../../features/use-formatters';
import { addDaysToDate } from '../../../utils/dates';

export interface Period {
  from: string;
  to: string;
}

const PRESET_DAY_COUNTS = [1, 7, 30];

function PeriodForm({
  period,
  onDone,
}: {
  period: Period | undefined;
  onDone: (period: Period | null) => void;
}) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const [from, setFrom] = useState(period?.from ?? today);
  const [to, setTo] = useState(period?.to ?? today);
  return (
    <>
      <Row wrap>
        <Pill
          label={t('admin.auditLog.anyDate')}
          isSelected={!period}
          onPress={() => onDone(null)}
        />
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const preset = { from: addDaysToDate(today, 1 - dayCount), to: today };
          return (
            <Pill
              key={dayCount}
              label={dayCount === 1 ? t('time.today') : t('admin.auditLog.lastDays', { dayCount })}
              isSelected={period?.from === preset.from && period.to === preset.to}
              onPress={() => onDone(preset)}
            />
          );
        })}
      </Row>
      <DateField
        label={t('admin.auditLog.from')}
        value={from}
        onChange={setFrom}
        maximumDate={to}
      />
      <DateField
        label={t('admin.auditLog.to')}
        value={to}
        onChange={setTo}
        minimumDate={from}
        maximumDate={today}
      />
      <Button label={t('admin.auditLog.showDates')} onPress={() => onDone({ from, to })} />
    </>
  );
}

interface PeriodFilterPillProps {
  period: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

export function PeriodFilterPill({ period, onChange }: PeriodFilterPillProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const openSheet = useSheet();
  const title = t('admin.auditLog.date');

  async function pickPeriod() {
    const pickedPeriod = await openSheet<Period | null>({ title }, (close) => (
      <PeriodForm period={period} onDone={close} />
    ));
    if (pickedPeriod !== undefined) onChange(pickedPeriod ?? undefined);
  }

  const label = period
    ? [...new Set([period.from, period.to])].map(formatRelativeDate).join(' – ')
    : title;
  return (
    <Pill
      role="button"
      icon="calendar-outline"
      label={label}
      isSelected={period !== undefined}
      onPress={pickPeriod}
    />
  );
}
