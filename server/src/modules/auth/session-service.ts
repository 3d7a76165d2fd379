import { createHash, randomBytes } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import { differenceInHours } from 'date-fns';
import type { Actor } from '../../access/actor.ts';
import { mergePermissions } from '../../access/roles.ts';
import type { RequestContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { NotFoundError } from '../../errors/api-error.ts';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.ts';
import { IdSchema, TimestampSchema } from '../../http/schemas.ts';
import type { Organization } from '../organizations/schemas.ts';
import {
  deleteOwnSession,
  selectOwnSessions,
  selectSession,
  updateSessionLastUsedAt,
} from './queries.ts';

interface Session {
  actor: Actor;
  organization: Organization;
  mustChangePassword: boolean;
  lastUsedAt: string;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function createSessionToken(): { token: string; tokenHash: Buffer } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export async function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const row = await selectSession(database, hashToken(token), now);
  if (!row) return undefined;
  const { roles, customPermissions, organization, mustChangePassword, lastUsedAt, ...user } = row;
  const actor = { ...user, permissions: mergePermissions(roles, customPermissions) };
  return { actor, organization, mustChangePassword, lastUsedAt };
}

/** Restarts the idle period. It writes at most once an hour, so most requests only read. */
export async function touchSession(database: Database, session: Session, now: Date) {
  if (differenceInHours(now, session.lastUsedAt) < 1) return;
  await updateSessionLastUsedAt(database, session.actor.sessionId, now);
}

export async function listSessions(context: RequestContext, { cursor, limit }: PageQuery) {
  const after = decodeCursor(cursor, z.tuple([TimestampSchema, IdSchema]));
  const rows = await selectOwnSessions(context, { after, limit });
  return createPage(rows, limit, (session) => [session.createdAt, session.id]);
}

export async function endSession(context: RequestContext, sessionId: string) {
  const rowCount = await deleteOwnSession(context, sessionId);
  if (rowCount === 0) throw new NotFoundError('session', sessionId);
  return {};
}
