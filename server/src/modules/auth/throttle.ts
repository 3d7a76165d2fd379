import type { DatabasePool } from '../../database/pool.ts';
import {
  consumeAttempt,
  isLimitReached,
  recordAttempt,
  resetAttempts,
  type RateLimit,
} from '../../http/rate-limits.ts';

const windowSeconds = 60;

const USERNAME_LIMIT: RateLimit = { name: 'signInsPerUsername', maxAttempts: 20, windowSeconds };
const PAIR_LIMIT: RateLimit = {
  name: 'signInsPerUsernameAndAddress',
  maxAttempts: 5,
  windowSeconds,
};
const ADDRESS_LIMIT: RateLimit = { name: 'failuresPerAddress', maxAttempts: 200, windowSeconds };

/**
 * Runs `verifyCredentials` within the sign-in limits. Attempts are counted before verification, so
 * concurrent guesses cannot pass a limit.
 *
 * An address is never blocked, because a whole site may share it. An address with many failures
 * gets one attempt a minute for each username, so a correct password still works the first time.
 */
export async function throttleSignIn<Account>(
  pool: DatabasePool,
  { username, address }: { username: string; address: string },
  verifyCredentials: () => Promise<Account | undefined>,
): Promise<Account | undefined> {
  const pairKey = `${address} ${username}`;
  const isAddressSuspect = await isLimitReached(pool, ADDRESS_LIMIT, address);
  const pairLimit = isAddressSuspect ? { ...PAIR_LIMIT, maxAttempts: 1 } : PAIR_LIMIT;
  await consumeAttempt(pool, pairLimit, pairKey);
  await consumeAttempt(pool, USERNAME_LIMIT, username);

  const account = await verifyCredentials();
  if (account) {
    await resetAttempts(pool, PAIR_LIMIT, pairKey);
    await resetAttempts(pool, USERNAME_LIMIT, username);
  } else {
    await recordAttempt(pool, ADDRESS_LIMIT, address);
  }
  return account;
}
