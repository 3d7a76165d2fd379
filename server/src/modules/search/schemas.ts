import { z } from '@hono/zod-openapi';
import { DateSchema, IdSchema, SearchSchema, SiteReferenceSchema } from '../../http/schemas.ts';

const SearchRecordTypeSchema = z
  .enum(['task', 'incident', 'permit', 'inspection', 'scaffold', 'jha', 'deviation', 'observation'])
  .openapi('SearchRecordType');
export type SearchRecordType = z.infer<typeof SearchRecordTypeSchema>;

export const RecordSummarySchema = z
  .object({
    recordType: SearchRecordTypeSchema,
    id: IdSchema,
    number: z
      .string()
      .nullable()
      .openapi({ description: "A scaffold's tag; null for an observation" }),
    title: z.string(),
    status: z.string().openapi({
      description:
        "The record's status; a scaffold's ScaffoldState; an observation's kind; for a permit also suspended or awaitingClosureConfirmation",
    }),
    date: DateSchema.openapi({
      description: 'The due, occurrence, start, expiry or creation date',
    }),
    site: SiteReferenceSchema,
  })
  .openapi('SearchRecord');
export type RecordSummary = z.infer<typeof RecordSummarySchema>;

const SearchUserSchema = z
  .object({
    id: IdSchema,
    displayName: z.string(),
    trade: z.string().nullable(),
    contractorCompany: z.string().nullable(),
    disabled: z.boolean(),
  })
  .openapi('SearchUser');
export type SearchUser = z.infer<typeof SearchUserSchema>;

export const SearchQuerySchema = z.object({
  search: SearchSchema.min(1),
  limit: z.coerce.number().int().min(1).max(50).default(5).openapi({ description: 'Per group' }),
});
export type SearchQuery = z.infer<typeof SearchQuerySchema>;

const RecordGroupSchema = z
  .object({
    recordType: SearchRecordTypeSchema,
    items: z.array(RecordSummarySchema),
    hasMore: z.boolean(),
  })
  .openapi('SearchRecordGroup');

export const SearchResultsSchema = z
  .object({
    groups: z.array(RecordGroupSchema).openapi({ description: 'Only groups that have a match' }),
    users: z.object({ items: z.array(SearchUserSchema), hasMore: z.boolean() }),
  })
  .openapi('SearchResults');
export type SearchResults = z.infer<typeof SearchResultsSchema>;
