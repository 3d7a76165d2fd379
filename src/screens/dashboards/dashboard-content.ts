import type { NavigationProp } from '@react-navigation/native';
import type { DashboardDateRange, Profile } from '../../api/generated/lanyard.schemas';
import type { ChartDefinition, FigureNote } from '../../features/charts/chart-types';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import type { StackRoutes } from '../../types/routes';

export interface DashboardFigure {
  label: string;
  value: string;
  description?: string;
  note?: FigureNote;
  onPress: () => void;
}

export interface DashboardAlert {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export type DashboardBlock =
  | { type: 'heading'; title: string }
  | { type: 'tiles'; title: string; figures: DashboardFigure[] }
  | { type: 'figures'; title: string; caption: string; figures: DashboardFigure[] }
  | { type: 'chart'; title: string; caption?: string; chart: ChartDefinition }
  | { type: 'alerts'; title: string; alerts: DashboardAlert[]; onSeeAll?: () => void };

/** A dashboard's response in words. The screen and the PDF both render it, so they agree. */
export interface DashboardContent {
  period: DashboardDateRange;
  previousPeriod: DashboardDateRange;
  hasPreviousPeriod: boolean;
  generatedAt: string;
  blocks: DashboardBlock[];
}

export interface DashboardContext {
  user: Profile;
  formatters: Formatters;
  navigate: NavigationProp<StackRoutes>['navigate'];
  /** The dashboard's site filter, which every list that it opens inherits. */
  siteId: string | undefined;
}

export interface ComparisonContext extends DashboardContext {
  /** False while the records do not cover the whole previous period. */
  hasPreviousPeriod: boolean;
}

/** The `filters` of a list over the dashboard's site and period. */
export type PeriodFilters = DashboardDateRange & { siteId: string | undefined };
