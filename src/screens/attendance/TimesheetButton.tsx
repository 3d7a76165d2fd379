import { useTranslation } from 'react-i18next';
import { exportTimesheet } from '../../api/generated';
import type { ExportTimesheetParams } from '../../api/generated/lanyard.schemas';
import { IconButton } from '../../components/Button';
import { useOptionPicker } from '../../components/OptionPicker';
import { addMonths, getMonth } from '../../features/calendar/calendar-dates';
import { useExport } from '../../features/export/use-export';
import { useFormatters } from '../../features/use-formatters';

const EXPORTABLE_MONTH_COUNT = 6;

/** Asks for a month, and exports the days of it that match `params`. */
export function TimesheetButton({ params }: { params: Omit<ExportTimesheetParams, 'month'> }) {
  const { t } = useTranslation();
  const { formatDateWithPattern, getToday } = useFormatters();
  const { pickOption } = useOptionPicker();
  const { exportCsv, isExporting } = useExport();
  const label = t('attendance.team.exportTimesheet');

  /** A filtered timesheet must not be mistaken for the whole one. */
  function describeFilters(): string | undefined {
    const { shift, filter, search } = params;
    const filters = [
      filter && filter !== 'all' && t(`attendance.team.filters.${filter}`),
      shift && t('common.shift', { shift }),
      search && `“${search}”`,
    ]
      .filter(Boolean)
      .join(' · ');
    return filters ? t('attendance.team.timesheetFilters', { filters }) : undefined;
  }

  async function exportMonth() {
    const options = Array.from({ length: EXPORTABLE_MONTH_COUNT }, (_, index) => {
      const value = addMonths(getMonth(getToday()), -index);
      return {
        value,
        label: formatDateWithPattern(`${value}-01`, 'LLLL yyyy'),
        description: describeFilters(),
      };
    });
    const month = await pickOption(label, options);
    if (!month) return;
    await exportCsv(
      t('attendance.team.timesheetFileName'),
      (requestOptions) => exportTimesheet({ ...params, month }, requestOptions),
      month,
    );
  }

  return (
    <IconButton icon="share-outline" label={label} isLoading={isExporting} onPress={exportMonth} />
  );
}
