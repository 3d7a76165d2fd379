import type { Environment } from '../environment.ts';

export interface PushMessage {
  tokens: string[];
  notificationId: string;
  kind: string;
  isUrgent: boolean;
  title: string;
  body: string;
  recordType: string;
  recordId: string;
}

export interface PushSender {
  /** Rejects unless the relay accepted all of `messages`. */
  sendMessages(messages: PushMessage[]): Promise<void>;
}

const RELAY_TIMEOUT_MS = 10_000;

export function createPushSender({ PUSH_RELAY_URL }: Environment): PushSender | null {
  if (!PUSH_RELAY_URL) return null;
  return {
    async sendMessages(messages) {
      const response = await fetch(PUSH_RELAY_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ messages }),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`PUSH_RELAY_URL answered with status ${response.status}`);
    },
  };
}
