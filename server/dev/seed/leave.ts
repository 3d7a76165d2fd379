import type { SeedContext } from './seed-context.ts';

export async function seedLeave(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
