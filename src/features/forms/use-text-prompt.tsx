import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useUser } from '../../store/session-store';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import { getErrorMessage, useReportError } from '../error-messages';

interface TextPrompt {
  /** Identifies what the text is for, such as `task.comment.<id>`. */
  key: string;
  title: string;
  message?: string;
  label: string;
  submitLabel: string;
  /** Common answers, which fill the field with one tap. */
  suggestions?: string[];
  isOptional?: boolean;
  isDestructive?: boolean;
  /** The sheet stays open with the text and the error when this rejects. */
  onSubmit: (text: string) => Promise<unknown>;
}

/** Text from sheets that were dismissed, which comes back when the same sheet opens again. */
const unsubmittedTexts = new Map<string, string>();

function TextPromptForm({ prompt, onDone }: { prompt: TextPrompt; onDone: () => void }) {
  const { t } = useTranslation();
  const reportError = useReportError();
  const textKey = `${useUser().id}.${prompt.key}`;
  const [text, setText] = useState(unsubmittedTexts.get(textKey) ?? '');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [fieldError, setFieldError] = useState<string>();
  const [submitError, setSubmitError] = useState<string>();

  function changeText(newText: string) {
    unsubmittedTexts.set(textKey, newText);
    setText(newText);
    setFieldError(undefined);
  }

  async function submitText() {
    if (text.length > MAX_TEXT_LENGTH) return;
    if (!prompt.isOptional && !text.trim()) return setFieldError(t('validation.required'));
    setIsSubmitting(true);
    try {
      await prompt.onSubmit(text.trim());
      unsubmittedTexts.delete(textKey);
      onDone();
    } catch (error) {
      reportError(error);
      setSubmitError(getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  return (
    <>
      {prompt.message !== undefined && <Text color="secondary">{prompt.message}</Text>}
      {prompt.suggestions && (
        <Row wrap>
          {prompt.suggestions.map((suggestion) => (
            <Pill
              key={suggestion}
              label={suggestion}
              isSelected={text === suggestion}
              onPress={() => changeText(suggestion)}
            />
          ))}
        </Row>
      )}
      <TextField
        label={prompt.label}
        multiline
        autoFocus={!prompt.suggestions}
        value={text}
        onChangeText={changeText}
        error={fieldError}
      />
      {submitError !== undefined && <Notice tone="danger" message={submitError} />}
      <Button
        label={prompt.submitLabel}
        variant={prompt.isDestructive ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        onPress={submitText}
      />
    </>
  );
}

/** Returns a function that asks for a comment or reason in a sheet. It resolves true once submitted. */
export function useTextPrompt() {
  const openSheet = useSheet();
  return async function promptForText(prompt: TextPrompt): Promise<boolean> {
    const isSubmitted = await openSheet<true>({ title: prompt.title }, (close) => (
      <TextPromptForm prompt={prompt} onDone={() => close(true)} />
    ));
    return isSubmitted ?? false;
  };
}
