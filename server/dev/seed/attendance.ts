import type { SeedContext } from './seed-context.ts';

export async function seedAttendance(seed: SeedContext): Promise<void> {
  await Promise.resolve(seed);
}
