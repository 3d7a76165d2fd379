import type { SeedContext } from './seed-context.ts';

export async function seedObservations(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
