import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { radii, sizes, type ColorName, type Tone } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ name, tone, size = sizes.iconTile, isRound }: IconTileProps) {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? radii.pill : radii.input,
        backgroundColor: tints[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
