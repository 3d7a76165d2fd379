import type { SeedContext } from './seed-context.ts';

export async function seedDeviations(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
