import type { SeedContext } from './seed-context.ts';

export async function seedIncidents(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
