import sql from 'sql-template-tag';
import type { Dependencies } from '../../src/dependencies.ts';
import { seedOrganizations } from './organizations.ts';
import { seedRoster } from './roster.ts';
import { seedLeave } from './leave.ts';
import { seedAttendance } from './attendance.ts';
import { seedTasks } from './tasks.ts';
import { seedIncidents } from './incidents.ts';
import { seedObservations } from './observations.ts';
import { seedInspections } from './inspections.ts';
import { seedJhas } from './jhas.ts';
import { seedScaffolds } from './scaffolds.ts';
import { seedDeviations } from './deviations.ts';
import { seedPermits } from './permits.ts';
import { seedMusters } from './muster.ts';
import { seedNotifications } from './notifications.ts';

/** In dependency order: a step may read the rows of the steps before it. */
const SEED_STEPS = [
  seedRoster,
  seedLeave,
  seedAttendance,
  seedTasks,
  seedIncidents,
  seedObservations,
  seedInspections,
  seedJhas,
  seedScaffolds,
  seedDeviations,
  seedPermits,
  seedMusters,
  seedNotifications,
];

/** Fills an empty database with six months of history that ends today. */
export async function seedDatabaseOnce(dependencies: Dependencies): Promise<void> {
  await dependencies.pool.runTransaction(async (database) => {
    if (await database.queryOptionalRow(sql`SELECT id FROM organizations LIMIT 1`)) return;
    console.log('Seeding the development database...');
    const seed = await seedOrganizations(database, dependencies);
    for (const runStep of SEED_STEPS) await runStep(seed);
    await database.execute(sql`ANALYZE`);
  });
}
