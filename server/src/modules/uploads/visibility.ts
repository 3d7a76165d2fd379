import sql, { join, raw, type Sql } from 'sql-template-tag';
import { isModuleEnabled, type Actor } from '../../access/actor.ts';
import type { ModuleId } from '../../access/permissions.ts';
import type { RecordType } from '../../http/schemas.ts';
import { buildIncidentVisibilityCondition } from '../incidents/visibility.ts';
import { buildInspectionVisibilityCondition } from '../inspections/visibility.ts';
import { buildObservationVisibilityCondition } from '../observations/visibility.ts';
import type { Organization } from '../organizations/schemas.ts';
import { buildScaffoldVisibilityCondition } from '../scaffolds/visibility.ts';
import { buildTaskVisibilityCondition } from '../tasks/visibility.ts';

/** A record type that can hold photos. Its table has the name of its module. */
interface PhotoOwner {
  recordType: RecordType;
  moduleId: ModuleId;
  alias: string;
  buildCondition: (actor: Actor) => Sql;
}

const PHOTO_OWNERS: PhotoOwner[] = [
  {
    recordType: 'task',
    moduleId: 'tasks',
    alias: 't',
    buildCondition: buildTaskVisibilityCondition,
  },
  {
    recordType: 'incident',
    moduleId: 'incidents',
    alias: 'i',
    buildCondition: buildIncidentVisibilityCondition,
  },
  {
    recordType: 'observation',
    moduleId: 'observations',
    alias: 'ob',
    buildCondition: buildObservationVisibilityCondition,
  },
  {
    recordType: 'inspection',
    moduleId: 'inspections',
    alias: 'ins',
    buildCondition: buildInspectionVisibilityCondition,
  },
  {
    recordType: 'scaffold',
    moduleId: 'scaffolds',
    alias: 'sc',
    buildCondition: buildScaffoldVisibilityCondition,
  },
];

/** True when `actor` uploaded the `uploads` row aliased `upload`, or can read a record that holds it. */
export function buildUploadVisibilityCondition(actor: Actor, organization: Organization): Sql {
  const recordConditions = PHOTO_OWNERS.map(
    ({ recordType, moduleId, alias, buildCondition }) => sql`
      WHEN ${recordType} THEN ${isModuleEnabled(organization, moduleId)} AND (
        SELECT ${buildCondition(actor)} FROM ${raw(moduleId)} ${raw(alias)}
        WHERE ${raw(alias)}.id = photo.record_id
      )`,
  );
  return sql`(
    upload.uploader_id IS NOT DISTINCT FROM ${actor.id} OR EXISTS (
      SELECT FROM record_photos photo
      WHERE photo.upload_id = upload.id AND CASE photo.record_type ${join(recordConditions, ' ')} END
    )
  )`;
}
