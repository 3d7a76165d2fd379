import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing } from '../theme/theme';
import { createStyleHook, useTheme } from '../theme/theme-context';
import { typography } from '../theme/typography';
import type { IconName } from '../types/icon-name';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../utils/limits';
import { IconButton } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps
  extends Omit<FieldProps, 'fieldRef'>, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Text past the limit gets an error and is not cut, so that pasted text loses nothing. */
export function TextField({
  label,
  hint,
  error,
  icon,
  unit,
  isPassword,
  onBlur,
  maxLength,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const maximum = maxLength ?? (inputProps.multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH);
  const isTooLong = (inputProps.value?.length ?? 0) > maximum;
  const shownError = isTooLong ? t('validation.tooLong', { maximum }) : error;

  return (
    <Field label={label} hint={hint} error={shownError}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          shownError !== undefined && inputStyles.invalidBox,
          isFocused && shownError !== undefined && inputStyles.focusedInvalidBox,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {unit !== undefined && <Text color="secondary">{unit}</Text>}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.searchBox}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.secondary}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="secondary"
          onPress={() => props.onChangeText('')}
          style={styles.trailingButton}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.cardTitle.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  trailingButton: { marginRight: -spacing.md },
  searchBox: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
}));
