import { radii, sizes } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import { Column } from './Layout';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** Marks the signed-in user. */
  isPrimary?: boolean;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/[\s.]+/)
    .map((word) => [...word][0] ?? '');
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = sizes.iconTile, isPrimary }: AvatarProps) {
  const { colors, tints } = useTheme();
  const backgroundColor = isPrimary ? colors.primary : tints.accent;
  const variant =
    size >= sizes.primaryButton ? 'screenTitle' : size < sizes.iconTile ? 'badge' : 'bodyStrong';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <Text variant={variant} color={isPrimary ? 'onPrimary' : 'accent'} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
