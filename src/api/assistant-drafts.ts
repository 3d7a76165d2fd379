import { useMutation } from '@tanstack/react-query';
import { generateAssistantDraft } from './generated';
import type { AssistantDraftType } from './generated/lanyard.schemas';

/** Turns notes into text for a form. The server stores neither. */
export function useGenerateDraftMutation(type: AssistantDraftType) {
  return useMutation({ mutationFn: (notes: string) => generateAssistantDraft({ type, notes }) });
}
