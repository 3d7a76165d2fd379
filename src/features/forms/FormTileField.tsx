import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import type { Option } from '../../components/OptionPicker';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import { useFormField, type FormFieldProps } from './use-form-field';

/** Above this text scale, a word no longer fits in half of the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface TileProps {
  option: Option<string>;
  isSelected: boolean;
  isLarge: boolean;
  onPress: () => void;
}

function Tile({ option: { label, icon, tone }, isSelected, isLarge, onPress }: TileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  const selectedColor = colors[tone ?? 'text'];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis },
        isLarge && styles.largeTile,
        isSelected && { backgroundColor: selectedColor, borderColor: selectedColor },
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={isLarge ? 28 : 20}
          color={isSelected ? 'background' : (tone ?? 'accent')}
        />
      )}
      <Text
        variant={isLarge ? 'cardTitle' : 'captionStrong'}
        color={isSelected ? 'background' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among tiles that are all on screen, so that choosing takes a single tap. */
export function FormTileField<Values extends FieldValues>({
  options,
  isLarge = false,
  ...props
}: FormFieldProps<Values, string | null> & { options: Option<string>[]; isLarge?: boolean }) {
  const { value, onChange, fieldProps } = useFormField<Values, string | null>(props);
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={props.label} align="stretch" wrap>
        {options.map((option) => (
          <Tile
            key={option.value}
            option={option}
            isSelected={option.value === value}
            isLarge={isLarge}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  largeTile: {
    justifyContent: 'center',
    minHeight: sizes.primaryButton + spacing.lg,
    paddingLeft: spacing.xs,
  },
}));
