import { z } from '@hono/zod-openapi';
import { createNullableSchema } from '../../http/schemas.ts';
import { ApprovalHomeSummarySchema } from '../approvals/schemas.ts';
import { AttendanceStateSchema } from '../attendance/schemas.ts';
import { ProfileSchema } from '../auth/schemas.ts';
import { HeadcountHomeSummarySchema } from '../headcount/home.ts';
import { InspectionHomeSummarySchema } from '../inspections/home.ts';
import { JhaHomeSummarySchema } from '../jhas/home.ts';
import { MusterHomeSummarySchema } from '../muster/home.ts';
import { NotificationDigestSchema } from '../notifications/schemas.ts';
import { SetupHomeSummarySchema } from '../organizations/home.ts';
import { PermitHomeSummarySchema } from '../permits/home.ts';
import { TaskHomeSummarySchema } from '../tasks/home.ts';

export const HomeSchema = z
  .object({
    user: ProfileSchema,
    notifications: NotificationDigestSchema,
    attendance: createNullableSchema(AttendanceStateSchema),
    approvals: createNullableSchema(ApprovalHomeSummarySchema),
    headcount: createNullableSchema(HeadcountHomeSummarySchema),
    inspections: createNullableSchema(InspectionHomeSummarySchema),
    jhas: createNullableSchema(JhaHomeSummarySchema),
    tasks: createNullableSchema(TaskHomeSummarySchema),
    permits: createNullableSchema(PermitHomeSummarySchema),
    muster: createNullableSchema(MusterHomeSummarySchema),
    setup: createNullableSchema(SetupHomeSummarySchema),
  })
  .openapi('Home', { description: 'A part is null when its module is off or not permitted' });
export type Home = z.infer<typeof HomeSchema>;
