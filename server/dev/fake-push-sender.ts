import type { Logger } from 'pino';
import type { PushSender } from '../src/integrations/push-sender.ts';

export function createFakePushSender(logger: Logger): PushSender {
  return {
    async sendMessages(messages) {
      logger.info({ titles: messages.map((message) => message.title) }, 'fake push messages sent');
    },
  };
}
