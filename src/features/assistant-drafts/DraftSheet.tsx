import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerateDraftMutation } from '../../api/assistant-drafts';
import { UnreachableError } from '../../api/errors';
import type { AssistantDraft, AssistantDraftType } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useReportError } from '../error-messages';
import { TextSchema } from '../forms/field-schemas';
import { DescriptionReview, StepsReview } from './DraftReview';

interface DraftSheetProps {
  type: AssistantDraftType;
  initialNotes: string;
  onClose: (confirmedDraft?: AssistantDraft) => void;
}

/** Takes the user's notes, then shows the assistant's draft for review. */
export function DraftSheet({ type, initialNotes, onClose }: DraftSheetProps) {
  const { t } = useTranslation();
  const reportError = useReportError();
  const { mutate, reset, data: draft, error, isPending } = useGenerateDraftMutation(type);
  const [notes, setNotes] = useState(initialNotes);
  const [notesError, setNotesError] = useState<string>();

  function generateDraft() {
    const result = TextSchema.safeParse(notes);
    setNotesError(result.error?.issues[0]?.message);
    if (result.success) mutate(result.data, { onError: reportError });
  }

  if (draft) {
    return (
      <>
        <Notice tone="accent" icon="sparkles" message={t('assistantDrafts.review')} />
        {draft.type === 'jhaSteps' ? (
          <StepsReview draft={draft} onConfirm={onClose} />
        ) : (
          <DescriptionReview draft={draft} onConfirm={onClose} />
        )}
        <Button variant="link" label={t('assistantDrafts.changeNotes')} onPress={reset} />
      </>
    );
  }
  return (
    <>
      <TextField
        label={t(`assistantDrafts.${type}.notes`)}
        hint={t(`assistantDrafts.${type}.notesHint`)}
        multiline
        value={notes}
        onChangeText={setNotes}
        error={notesError}
      />
      {error && (
        <Notice
          tone="danger"
          message={t(
            error instanceof UnreachableError
              ? 'common.offlineTryLater'
              : 'incidents.errors.ASSISTANT_UNAVAILABLE',
          )}
        />
      )}
      <Button
        icon="sparkles"
        label={t(error ? 'common.retry' : 'assistantDrafts.generate')}
        isLoading={isPending}
        onPress={generateDraft}
      />
      {error && (
        <Button
          variant="secondary"
          label={t('assistantDrafts.continueWithout')}
          onPress={() => onClose()}
        />
      )}
    </>
  );
}
