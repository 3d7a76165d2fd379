import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';

/** The same drawing as assets/mark.svg, from which the app icons are rendered. */
const MARK_PATH =
  'M17.5 0h5L32 18.5 41.5 0h5L35 22h5a7 7 0 0 1 7 7v19a7 7 0 0 1-7 7H24a7 7 0 0 1-7-7V29a7 7 0 0 1 7-7h5zM38.4 32.3l-8.3 8.6-4-3.9a2 2 0 0 0-2.8 2.9l5.4 5.2a2 2 0 0 0 2.9 0l9.7-10a2 2 0 0 0-2.9-2.8z';

export function LogoMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path d={MARK_PATH} fill={colors.onPrimary} fillRule="evenodd" />
    </Svg>
  );
}
