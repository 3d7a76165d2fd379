import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DashboardFilters } from '../../api/dashboards';
import { DashboardPeriodName, type DashboardDateRange } from '../../api/generated/lanyard.schemas';
import { HeaderActions } from '../../components/HeaderActions';
import { useOptionPicker } from '../../components/OptionPicker';
import { Pill, PillRow } from '../../components/Pill';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { PdfDocument } from '../../features/export/pdf-document';
import { PdfExportButton } from '../../features/export/PdfExportButton';
import { createEnumOptions } from '../../features/options';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { getVisibleData, type QueryState } from '../../features/queries/QueryStatus';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import type { StackRoutes } from '../../types/routes';
import type { DashboardContent, DashboardContext } from './dashboard-content';
import { createPdfSection } from './dashboard-pdf';
import { DashboardBlockView } from './DashboardBlockView';

interface DashboardLayoutProps<Dashboard> {
  title: string;
  /** The PDF's name, before its date. */
  fileName: string;
  query: QueryState<Dashboard>;
  describe: (dashboard: Dashboard, context: DashboardContext) => DashboardContent;
  filters: DashboardFilters;
  onFiltersChange: (filters: DashboardFilters) => void;
}

/** The filters, states and export that the three dashboards share. */
export function DashboardLayout<Dashboard>({
  title,
  fileName,
  query,
  describe,
  filters,
  onFiltersChange,
}: DashboardLayoutProps<Dashboard>) {
  const { t } = useTranslation();
  const user = useUser();
  const formatters = useFormatters();
  const { navigate } = useNavigation<NavigationProp<StackRoutes>>();
  const { pickOption } = useOptionPicker();
  const { siteId } = filters;
  const dashboard = getVisibleData(query);
  const content =
    dashboard === undefined
      ? undefined
      : describe(dashboard, { user, formatters, navigate, siteId });

  async function pickPeriod() {
    const options = createEnumOptions(DashboardPeriodName, (value) =>
      t(`dashboards.periods.${value}`),
    );
    const period = await pickOption(t('dashboards.period'), options, filters.period);
    if (period) onFiltersChange({ ...filters, period });
  }

  function formatPeriod({ from, to }: DashboardDateRange): string {
    const formatDate = (date: string) => formatters.formatDateWithPattern(date, 'd MMM yyyy');
    return `${formatDate(from)} – ${formatDate(to)}`;
  }

  function describeComparison({ previousPeriod, hasPreviousPeriod }: DashboardContent): string {
    return hasPreviousPeriod
      ? t('dashboards.comparedWith', { period: formatPeriod(previousPeriod) })
      : t('dashboards.noComparison');
  }

  function renderComparison(loadedContent: DashboardContent) {
    return (
      <Text variant="caption" color="secondary">
        {describeComparison(loadedContent)}
      </Text>
    );
  }

  function buildPdf(exportedContent: DashboardContent): PdfDocument {
    const { period, generatedAt, blocks } = exportedContent;
    return {
      fileName: `${fileName}-${period.to}`,
      title,
      subtitle: [
        user.sites.find((site) => site.id === siteId)?.name ?? t('common.allSites'),
        formatPeriod(period),
        describeComparison(exportedContent),
        t('dashboards.pdf.asOf', { time: formatters.formatFullDateTime(generatedAt) }),
      ].join(' · '),
      sections: blocks.map(createPdfSection),
    };
  }

  return (
    <QueryScreen
      query={{ ...query, data: content }}
      header={
        <>
          <HeaderActions>
            {content && <PdfExportButton buildDocument={() => buildPdf(content)} />}
          </HeaderActions>
          <PillRow>
            <SiteFilterPill
              siteId={siteId}
              onChange={(newSiteId) => onFiltersChange({ ...filters, siteId: newSiteId })}
            />
            <Pill
              role="button"
              icon="calendar-outline"
              label={t(`dashboards.periods.${filters.period}`)}
              isSelected={false}
              onPress={pickPeriod}
            />
          </PillRow>
        </>
      }
    >
      {(loadedContent) =>
        loadedContent.blocks.length === 0 ? (
          <StateMessage
            icon="stats-chart"
            title={t('dashboards.emptyTitle')}
            message={t('dashboards.emptyMessage')}
          />
        ) : (
          <>
            {loadedContent.hasPreviousPeriod && renderComparison(loadedContent)}
            {loadedContent.blocks.map((block) => (
              <DashboardBlockView key={`${block.type}:${block.title}`} block={block} />
            ))}
            {!loadedContent.hasPreviousPeriod && renderComparison(loadedContent)}
          </>
        )
      }
    </QueryScreen>
  );
}
