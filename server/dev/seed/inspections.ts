import type { SeedContext } from './seed-context.ts';

export async function seedInspections(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
