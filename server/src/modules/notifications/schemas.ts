import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  IdSchema,
  QueryBooleanSchema,
  RecordTypeSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { NotificationKindSchema } from './notify.ts';

const MAX_TOKEN_LENGTH = 2048;
const MAX_SEEN_ID_COUNT = 100;

const NotificationSchema = z
  .object({
    id: IdSchema,
    kind: NotificationKindSchema,
    isUrgent: z.boolean().openapi({
      description: 'A muster, a serious incident, or a permit suspension or red tag in force',
    }),
    title: z.string(),
    body: z.string(),
    recordType: RecordTypeSchema,
    recordId: IdSchema,
    read: z.boolean(),
    at: TimestampSchema,
  })
  .openapi('UserNotification');
export type UserNotification = z.infer<typeof NotificationSchema>;

export const NotificationListQuerySchema = PageQuerySchema.extend({
  read: QueryBooleanSchema.optional(),
  kind: NotificationKindSchema.optional(),
});
export type NotificationListQuery = z.infer<typeof NotificationListQuerySchema>;

export const NotificationPageSchema = createPageSchema(NotificationSchema)
  .extend({ unreadCount: z.int() })
  .openapi('NotificationPage');

export const UnreadCountSchema = z
  .object({ unreadCount: z.int() })
  .openapi('NotificationUnreadCount');

export const NewNotificationQuerySchema = z.object({
  afterId: IdSchema.optional().openapi({
    description: 'The last item of the previous response. Without it, any unread one is new.',
  }),
  seenIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(IdSchema).max(MAX_SEEN_ID_COUNT))
    .optional()
    .openapi({
      description:
        'The latest ids already received, comma-separated. With it, the response also holds the ' +
        'others from the minute before afterId, which may have committed after it.',
    }),
});
export type NewNotificationQuery = z.infer<typeof NewNotificationQuerySchema>;

export const NotificationDigestSchema = z
  .object({ unreadCount: z.int(), items: z.array(NotificationSchema) })
  .openapi('NotificationDigest');
export type NotificationDigest = z.infer<typeof NotificationDigestSchema>;

export const PushRegistrationSchema = z
  .object({
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, { error: 'must be printable ASCII without spaces' }),
    mutedKinds: z
      .array(NotificationKindSchema)
      .max(NotificationKindSchema.options.length)
      .optional(),
  })
  .openapi('PushRegistration');
export type PushRegistration = z.infer<typeof PushRegistrationSchema>;

export const PushRegistrationResultSchema = z
  .object({
    isRelayConfigured: z.boolean().openapi({
      description: 'When false, no push will arrive and the app must fetch in the background',
    }),
  })
  .openapi('PushRegistrationStatus');
