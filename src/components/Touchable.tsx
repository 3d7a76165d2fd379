import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that has a role and dims while it is pressed or disabled. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [disabled && { opacity: 0.5 }, style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
