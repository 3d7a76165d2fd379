import type { SeedContext } from './seed-context.ts';

export async function seedScaffolds(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
