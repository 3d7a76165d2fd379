import type { PushMessage, PushService } from '../../src/services/push';

/** Logs its calls. `emitMessage` delivers a test message to the handlers. */
export function createFakePushService(): PushService & { emitMessage(message: PushMessage): void } {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    async register() {
      console.debug('Fake push service registered');
      return 'fake-device-token';
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message) {
      console.debug('Fake push message', message);
      handlers.forEach((handler) => handler(message));
    },
  };
}
