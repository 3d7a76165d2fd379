import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/theme';
import { DAYS_IN_WEEK } from './calendar-dates';

/** The width at which every day of a week is a full touch target. */
const MIN_WEEK_WIDTH = DAYS_IN_WEEK * sizes.touchTarget;

export const SCREEN_GUTTER = spacing.lg;

/** The gap between days is inside their touch targets, so that no tap falls between two. */
export const DAY_INSET = 2;

/** The padding on each side of a week. It shrinks to nothing before the days do. */
function getWeekPadding(availableWidth: number): number {
  return Math.min(spacing.md, Math.max(0, (availableWidth - MIN_WEEK_WIDTH) / 2));
}

/** The padding of a week that spans the screen. */
export function useScreenWeekPadding(): number {
  return getWeekPadding(useWindowDimensions().width);
}

/** On a phone too narrow for seven touch targets, a month's card spans the gutters too. */
export function useMonthLayout() {
  const { width: screenWidth } = useWindowDimensions();
  const contentWidth = screenWidth - 2 * SCREEN_GUTTER;
  const isFullWidth = contentWidth < MIN_WEEK_WIDTH;
  return { isFullWidth, weekPadding: getWeekPadding(isFullWidth ? screenWidth : contentWidth) };
}
