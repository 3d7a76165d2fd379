import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useSheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { NameSchema } from '../../../features/forms/field-schemas';

interface NamePrompt {
  title: string;
  label: string;
  hint?: string;
  initialText?: string;
  canDelete?: boolean;
}

function NamePromptForm({
  prompt,
  onClose,
}: {
  prompt: NamePrompt;
  onClose: (text: string | null) => void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(prompt.initialText ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: validText, error } = NameSchema.safeParse(text);
  const submitName = () => (validText === undefined ? setIsSubmitted(true) : onClose(validText));
  return (
    <>
      <TextField
        label={prompt.label}
        hint={prompt.hint}
        autoFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={isSubmitted ? error?.issues[0]?.message : undefined}
      />
      <Button label={t('common.done')} onPress={submitName} />
      {prompt.canDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => onClose(null)}
        />
      )}
    </>
  );
}

/** Asks for one line in a sheet. It resolves with the text, null for Delete, or undefined on dismissal. */
export function useNamePrompt() {
  const openSheet = useSheet();
  return (prompt: NamePrompt) =>
    openSheet<string | null>({ title: prompt.title }, (close) => (
      <NamePromptForm prompt={prompt} onClose={close} />
    ));
}
