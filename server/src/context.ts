import type { Logger } from 'pino';
import type { Actor } from './access/actor.ts';
import type { Database } from './database/database.ts';
import type { Dependencies } from './dependencies.ts';
import type { Organization } from './modules/organizations/schemas.ts';

/** What a service needs, whether a request or a job calls it. */
export interface ServiceContext {
  /** The open transaction during a write; the pool during a read. */
  database: Database;
  organization: Organization;
  /** Null in a job. */
  actor: Actor | null;
  now: Date;
  /** The date of `now` in the organization's timezone. */
  today: string;
  logger: Logger;
  dependencies: Dependencies;
}

export interface RequestContext extends ServiceContext {
  actor: Actor;
  /** The phone's time at sending, from the `Sent-At` header. */
  sentAt: Date | null;
}
