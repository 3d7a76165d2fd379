import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { PushMessage } from '../../src/integrations/push-sender.ts';

/** Long enough for a fault to hit a job between its request and the response. */
const RESPONSE_DELAY_MS = 1000;

/** A relay that records each message and does not deduplicate, so that every repeat shows. */
export async function startPushRelay() {
  const notificationIds: string[] = [];
  const server = createServer((request, response) => {
    json(request).then(
      (body) => {
        const { messages } = body as { messages: PushMessage[] };
        notificationIds.push(...messages.map((message) => message.notificationId));
        setTimeout(() => response.end(), RESPONSE_DELAY_MS);
      },
      // A replica that is killed while it sends leaves an incomplete body.
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, notificationIds, close: () => server.close() };
}
