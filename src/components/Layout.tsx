import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/theme';
import { useTheme } from '../theme/theme-context';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, wrap, style, ...props }: LayoutProps) {
  const layoutStyle: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    ...(fill && { flex: 1 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
