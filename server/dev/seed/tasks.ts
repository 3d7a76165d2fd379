import type { SeedContext } from './seed-context.ts';

export async function seedTasks(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
