import { useController, type Control } from 'react-hook-form';
import { Field } from '../../../components/Field';
import { ResultButtons, type ResultOption } from '../../../components/ResultButtons';
import type { HeightCheckValues } from './height-check-form';

export type Answer = ResultOption<string>;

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
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  const options = answers.map((answer) => ({
    ...answer,
    accessibilityLabel: `${subject}: ${answer.label}`,
  }));
  return (
    <Field label={question} error={fieldState.error?.message} fieldRef={ref}>
      <ResultButtons label={subject} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
