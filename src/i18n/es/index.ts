import { composeCatalogue } from '../compose-catalogue';
import { admin } from './admin';
import { approvals } from './approvals';
import { assistant } from './assistant';
import { assistantDrafts } from './assistant-drafts';
import { attendance } from './attendance';
import { auth } from './auth';
import { clock } from './clock';
import { dashboards } from './dashboards';
import { deviations } from './deviations';
import { headcount } from './headcount';
import { home } from './home';
import { incidents } from './incidents';
import { inspections } from './inspections';
import { jhas } from './jhas';
import { leave } from './leave';
import { manpower } from './manpower';
import { muster } from './muster';
import { notifications } from './notifications';
import { observations } from './observations';
import { permits } from './permits';
import { roster } from './roster';
import { safetyRecords } from './safety-records';
import { scaffolds } from './scaffolds';
import { search } from './search';
import { settings } from './settings';
import { tasks } from './tasks';
import { shared } from './shared';

/** Machine-translated from the English catalogue. */
export const es = composeCatalogue(shared, {
  admin,
  approvals,
  assistant,
  assistantDrafts,
  attendance,
  auth,
  clock,
  dashboards,
  deviations,
  headcount,
  home,
  incidents,
  inspections,
  jhas,
  leave,
  manpower,
  muster,
  notifications,
  observations,
  permits,
  roster,
  safetyRecords,
  scaffolds,
  search,
  settings,
  tasks,
});
