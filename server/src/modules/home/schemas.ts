import { z } from '@hono/zod-openapi';
import { createNullableSchema } from '../../http/schemas.ts';
import { AttendanceStateSchema } from '../attendance/schemas.ts';
import { ProfileSchema } from '../auth/schemas.ts';

export const HomeSchema = z
  .object({
    user: ProfileSchema,
    attendance: createNullableSchema(AttendanceStateSchema),
  })
  .openapi('Home', { description: 'A part is null when its module is off or not permitted' });
export type Home = z.infer<typeof HomeSchema>;
