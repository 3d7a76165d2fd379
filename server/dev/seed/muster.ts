import type { SeedContext } from './seed-context.ts';

export async function seedMusters(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
