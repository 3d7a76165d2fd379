import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Field } from '../../components/Field';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormField, type FormFieldProps } from '../../features/forms/use-form-field';
import {
  getSeverityLabel,
  getSeverityName,
  getSeverityTone,
  parseScaleLevel,
  SCALE_LEVELS,
} from '../../features/safety-records/severity';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';

/** The window width, in points of unscaled text, from which the longest name fits a fifth of the row. */
const MIN_EQUAL_LEVELS_WIDTH = 380;

/** The five levels side by side, with the meaning of the chosen one under them. */
export function SeverityField<Values extends FieldValues>(
  props: FormFieldProps<Values, number | null>,
) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_EQUAL_LEVELS_WIDTH ? 0 : 'auto';
  const { value, onChange, fieldProps } = useFormField<Values, number | null>(props);
  return (
    <Field {...fieldProps} hint={value === null ? t('incidents.form.severityHint') : undefined}>
      <Row role="radiogroup" aria-label={props.label} gap="xs" align="stretch" wrap>
        {SCALE_LEVELS.map((severity) => {
          const tone = getSeverityTone(severity);
          const isSelected = severity === value;
          return (
            <Touchable
              key={severity}
              role="radio"
              aria-label={getSeverityLabel(severity)}
              aria-checked={isSelected}
              accessibilityHint={t(`incidents.severityDescriptions.${severity}`)}
              onPress={() => onChange(severity)}
              style={[
                styles.level,
                { flexBasis },
                isSelected && { backgroundColor: colors[tone], borderColor: colors[tone] },
              ]}
            >
              <Text variant="screenTitle" color={isSelected ? 'background' : tone}>
                {severity}
              </Text>
              <Text variant="badge" color={isSelected ? 'background' : 'text'}>
                {getSeverityName(severity)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {value !== null && (
        <Notice
          tone={getSeverityTone(value)}
          message={t(`incidents.severityDescriptions.${parseScaleLevel(value)}`)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  level: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.primaryButton,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
