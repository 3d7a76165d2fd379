import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { FigureStrip, type Figure } from '../../components/FigureStrip';
import { useFormatters } from '../../features/use-formatters';
import { useActiveSite } from '../../store/session-store';
import { spacing } from '../../theme/theme';

const MAX_FIGURE_COUNT = 3;

/** The three figures that matter most among those that the user may see. */
export function HomeFigures({ home: { tasks, approvals, headcount, permits } }: { home: Home }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const siteId = useActiveSite()?.id;
  const onSiteCount = headcount?.sites.find((site) => site.siteId === siteId)?.onSiteCount ?? 0;

  const candidates: (Figure | null)[] = [
    tasks && {
      label: t('home.figures.openTasks'),
      value: tasks.openCount,
      onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
    },
    approvals && {
      label: t('home.figures.approvals'),
      value: approvals.teamCount,
      color: approvals.teamCount > 0 ? 'accent' : 'text',
      onPress: () => navigation.navigate('Approvals'),
    },
    headcount && {
      label: t('home.figures.onSite'),
      value: formatNumber(onSiteCount),
      onPress: () => navigation.navigate('Headcount', { siteId }),
    },
    tasks && {
      label: t('home.figures.overdue'),
      value: tasks.overdueCount,
      color: tasks.overdueCount > 0 ? 'danger' : 'text',
      onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
    },
    permits && {
      label: t('home.figures.livePermits'),
      value: permits.liveCount,
      onPress: () => navigation.navigate('PermitList', { filters: { state: 'live' } }),
    },
  ];
  const figures = candidates.filter((figure) => figure !== null).slice(0, MAX_FIGURE_COUNT);
  if (figures.length === 0) return null;
  return (
    <Card style={{ padding: spacing.sm, paddingTop: spacing.md }}>
      <FigureStrip figures={figures} />
    </Card>
  );
}
