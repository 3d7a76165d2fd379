import sql, { type Sql } from 'sql-template-tag';
import { hasSitePermission, listPermittedSiteIds, type Actor } from '../../access/actor.ts';

/** True when `actor` may read the `incidents` row aliased `i`. */
export function buildIncidentVisibilityCondition(actor: Actor): Sql {
  const siteIds = listPermittedSiteIds(actor, 'safetyRecords.read', 'incidents.investigate');
  return sql`(
    i.site_id = ANY (${siteIds})
    OR i.reporter_id = ${actor.id}
    OR i.id = ANY (ARRAY(SELECT incident_id FROM injured_persons WHERE user_id = ${actor.id}))
  )`;
}

/**
 * The injured persons that `actor` may read, from all of those of `incident`. The reporter and the
 * site's investigators read every entry, and an injured user reads their own.
 */
export function redactInjuredPersons<Person extends { user: { id: string } | null }>(
  actor: Actor,
  incident: { site: { id: string }; reporter: { id: string }; injured: Person[] },
): Person[] {
  const isInvestigator = hasSitePermission(actor, 'incidents.investigate', incident.site.id);
  if (isInvestigator || incident.reporter.id === actor.id) return incident.injured;
  return incident.injured.filter((person) => person.user?.id === actor.id);
}

/** The outcomes that each injury class counts. DART excludes deaths; lost-time injuries include them. */
const OUTCOMES_BY_INJURY_CLASS = {
  recordable: ['medical_treatment', 'restricted_work', 'lost_time', 'fatality'],
  dart: ['restricted_work', 'lost_time'],
  lost_time: ['lost_time', 'fatality'],
};

export type InjuryClass = keyof typeof OUTCOMES_BY_INJURY_CLASS;

/**
 * True when the `injured_persons` row aliased `ip` counts towards the rate of `injuryClass`.
 * Visitors do not count, because their hours are not in the rate's denominator.
 */
export function buildInjuryClassCondition(injuryClass: InjuryClass): Sql {
  return sql`(ip.user_id IS NOT NULL AND ip.outcome = ANY (${OUTCOMES_BY_INJURY_CLASS[injuryClass]}))`;
}
