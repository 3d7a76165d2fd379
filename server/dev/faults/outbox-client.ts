import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 20_000;
const MAX_BACKOFF_MS = 1000;

export interface SessionUser {
  id: string;
  token: string;
}

/** Sends each write as the app's outbox does: under one idempotency key, until it is answered. */
export class OutboxClient {
  acknowledgedCount = 0;
  readonly retryCounts = { network: 0, server: 0 };

  constructor(
    private readonly replicaUrls: string[],
    private readonly signal: AbortSignal,
  ) {}

  /** Resolves to the response body. Throws on a 4xx, which the outbox would mark as failed. */
  async sendWrite(user: SessionUser, path: string, body: object, method = 'POST') {
    const idempotencyKey = randomUUID();
    for (let attempt = 0; ; attempt += 1) {
      const response = await this.sendAttempt(path, {
        method,
        body: JSON.stringify(body),
        headers: {
          Authorization: `Bearer ${user.token}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
          'Sent-At': new Date().toISOString(),
        },
      });
      if (response?.status === 200) {
        this.acknowledgedCount += 1;
        return JSON.parse(response.text) as { id: string };
      }
      if (response && response.status < 500 && response.status !== 429) {
        throw new Error(`${path} was refused with status (${response.status}): ${response.text}`);
      }
      this.retryCounts[response ? 'server' : 'network'] += 1;
      await sleep(Math.min(20 * 2 ** attempt, MAX_BACKOFF_MS), undefined, { signal: this.signal });
    }
  }

  /** Resolves to null after a network error or a timeout. */
  private async sendAttempt(path: string, request: RequestInit) {
    const replicaUrl = this.replicaUrls[randomInt(this.replicaUrls.length)];
    try {
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      const response = await fetch(`${replicaUrl}${path}`, { ...request, signal });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      if (error instanceof TypeError || error instanceof DOMException) return null;
      throw error;
    }
  }
}
