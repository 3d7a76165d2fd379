import { useTranslation } from 'react-i18next';
import type { AssistantDraft, AssistantDraftType } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { useSheet } from '../../components/Sheet';
import { assistantAccess } from '../../modules';
import { useUser } from '../../store/session-store';
import { hasAccess } from '../access';
import { DraftSheet } from './DraftSheet';

interface AssistantDraftButtonProps {
  type: AssistantDraftType;
  /** What the user has typed so far, as the starting notes. */
  getNotes: () => string;
  /** Called only after the user has reviewed the draft and confirmed it. */
  onConfirm: (draft: AssistantDraft) => void;
}

/** Renders nothing for a user without the assistant. */
export function AssistantDraftButton({ type, getNotes, onConfirm }: AssistantDraftButtonProps) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const user = useUser();
  if (!hasAccess(user, assistantAccess)) return null;
  const label = t(`assistantDrafts.${type}.button`);

  async function requestDraft() {
    const initialNotes = getNotes();
    const draft = await openSheet<AssistantDraft>({ title: label }, (close) => (
      <DraftSheet type={type} initialNotes={initialNotes} onClose={close} />
    ));
    if (draft) onConfirm(draft);
  }

  return (
    <Button variant="secondary" isCompact icon="sparkles" label={label} onPress={requestDraft} />
  );
}
