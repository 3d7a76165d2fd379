import type { Logger } from 'pino';
import type { DatabasePool } from './database/pool.ts';
import type { AssistantModel } from './integrations/assistant-model.ts';
import type { PhotoStorage } from './integrations/photo-storage.ts';
import type { PushSender } from './integrations/push-sender.ts';

interface Integrations {
  photoStorage: PhotoStorage;
  /** Null when no push relay is configured. */
  pushSender: PushSender | null;
  /** Null when no model is configured. */
  assistantModel: AssistantModel | null;
}

export interface Dependencies {
  pool: DatabasePool;
  logger: Logger;
  getCurrentTime: () => Date;
  trustedProxyCount: number;
  integrations: Integrations;
}
