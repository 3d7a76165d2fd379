import type { AssistantModel } from '../src/integrations/assistant-model.ts';

export function createFakeAssistantModel(): AssistantModel {
  return { name: 'fake' };
}
