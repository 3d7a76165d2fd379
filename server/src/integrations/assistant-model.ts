import type { Environment } from '../environment.ts';

export interface AssistantModel {
  name: string;
}

export function createAssistantModel({ OPENAI_MODEL }: Environment): AssistantModel | null {
  return OPENAI_MODEL ? { name: OPENAI_MODEL } : null;
}
