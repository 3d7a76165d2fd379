import type { SeedContext } from './seed-context.ts';

export async function seedNotifications(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
