import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.ts';

export interface HonoEnvironment {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    logger: Logger;
    /** The user to log. Unset before authentication and for an anonymous operation. */
    userId?: string;
    /** Set by an anonymous operation, whose access log line would give away its time. */
    isAnonymous?: boolean;
  };
}

export type HonoContext = Context<HonoEnvironment>;
