import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ScrollIntoViewContext } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** A form calls `focus` on its first invalid field, which scrolls it into view. */
  fieldRef?: Ref<{ focus: () => void }>;
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="captionStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  fieldRef,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useInputStyles();
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useImperativeHandle(fieldRef, () => ({
    focus: () => viewRef.current && scrollIntoView?.(viewRef.current),
  }));
  return (
    <View ref={viewRef} style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  children?: ReactNode;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  children,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value || placeholder}`}
        onPress={onPress}
        style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'secondary'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {children}
    </Field>
  );
}

export const useInputStyles = createStyleHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.danger}` },
  invalidBox: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: spacing.md },
}));
