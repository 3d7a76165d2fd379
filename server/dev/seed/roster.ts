import type { SeedContext } from './seed-context.ts';

export async function seedRoster(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
