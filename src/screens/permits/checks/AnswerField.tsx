import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing, type Tone } from '../../../theme/theme';
import { useTheme } from '../../../theme/theme-context';
import type { IconName } from '../../../types/icon-name';
import type { HeightCheckValues } from './height-check-form';

export interface Answer {
  value: string;
  label: string;
  icon: IconName;
  tone: Tone;
}

interface AnswerFieldProps {
  control: Control<HeightCheckValues>;
  name: `checks.${number}.result` | `fitness.${string}`;
  /** What is being answered. Screen readers hear it before each answer. */
  subject: string;
  question: string;
  answers: Answer[];
}

/** One question, answered with buttons that are large enough for gloves. */
export function AnswerField({ control, name, subject, question, answers }: AnswerFieldProps) {
  const { colors } = useTheme();
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={question} error={fieldState.error?.message} fieldRef={ref}>
      <Row role="radiogroup" aria-label={subject} wrap>
        {answers.map((answer) => {
          const isSelected = answer.value === value;
          const color = isSelected ? 'surface' : 'text';
          return (
            <Touchable
              key={answer.value}
              role="radio"
              aria-label={`${subject}: ${answer.label}`}
              aria-checked={isSelected}
              onPress={() => onChange(answer.value)}
              style={[
                styles.answer,
                { backgroundColor: colors[isSelected ? answer.tone : 'input'] },
              ]}
            >
              <Icon name={answer.icon} size={18} color={color} />
              <Text variant="bodyStrong" color={color}>
                {answer.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '25%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});
