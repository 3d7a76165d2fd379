import type { SeedContext } from './seed-context.ts';

export async function seedJhas(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
