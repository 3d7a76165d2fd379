import { approvalErrorCodes } from '../modules/approvals/error-codes.ts';
import { assistantErrorCodes } from '../modules/assistant/error-codes.ts';
import { attendanceErrorCodes } from '../modules/attendance/error-codes.ts';
import { authErrorCodes } from '../modules/auth/error-codes.ts';
import { deviationErrorCodes } from '../modules/deviations/error-codes.ts';
import { incidentErrorCodes } from '../modules/incidents/error-codes.ts';
import { inspectionErrorCodes } from '../modules/inspections/error-codes.ts';
import { jhaErrorCodes } from '../modules/jhas/error-codes.ts';
import { leaveErrorCodes } from '../modules/leave/error-codes.ts';
import { musterErrorCodes } from '../modules/muster/error-codes.ts';
import { observationErrorCodes } from '../modules/observations/error-codes.ts';
import { organizationErrorCodes } from '../modules/organizations/error-codes.ts';
import { permitErrorCodes } from '../modules/permits/error-codes.ts';
import { regularizationErrorCodes } from '../modules/regularizations/error-codes.ts';
import { roleErrorCodes } from '../modules/roles/error-codes.ts';
import { scaffoldErrorCodes } from '../modules/scaffolds/error-codes.ts';
import { siteErrorCodes } from '../modules/sites/error-codes.ts';
import { taskErrorCodes } from '../modules/tasks/error-codes.ts';
import { uploadErrorCodes } from '../modules/uploads/error-codes.ts';
import { userImportErrorCodes } from '../modules/user-imports/error-codes.ts';
import { userErrorCodes } from '../modules/users/error-codes.ts';
import { commonErrorCodes } from './common-codes.ts';

/** Every code that the API answers with. The app has wording for each one. */
export const ERROR_CODES = [
  ...commonErrorCodes,
  ...approvalErrorCodes,
  ...assistantErrorCodes,
  ...attendanceErrorCodes,
  ...authErrorCodes,
  ...deviationErrorCodes,
  ...incidentErrorCodes,
  ...inspectionErrorCodes,
  ...jhaErrorCodes,
  ...leaveErrorCodes,
  ...musterErrorCodes,
  ...observationErrorCodes,
  ...organizationErrorCodes,
  ...permitErrorCodes,
  ...regularizationErrorCodes,
  ...roleErrorCodes,
  ...scaffoldErrorCodes,
  ...siteErrorCodes,
  ...taskErrorCodes,
  ...uploadErrorCodes,
  ...userImportErrorCodes,
  ...userErrorCodes,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
