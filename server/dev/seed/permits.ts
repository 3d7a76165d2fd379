import type { SeedContext } from './seed-context.ts';

export async function seedPermits(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
