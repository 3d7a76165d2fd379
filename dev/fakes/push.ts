import type { PushMessage, PushService } from '../../src/services/push';

/** Logs its calls. `emitMessage` delivers a test message to the handlers. */
export function createFakePushService(
  log: (...values: unknown[]) => void,
): PushService & { emitMessage(message: PushMessage): void } {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    async register() {
      log('Fake push service registered');
      return 'fake-device-token';
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message) {
      log('Fake push message', message);
      handlers.forEach((handler) => handler(message));
    },
  };
}
