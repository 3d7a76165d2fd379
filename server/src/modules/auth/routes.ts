import { getClientAddress } from '../../http/client-address.ts';
import { parseInput, readBody } from '../../http/input.ts';
import { defineOperation, type Operation } from '../../http/operation.ts';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { EmptySchema, IdParamsSchema } from '../../http/schemas.ts';
import {
  CredentialsSchema,
  DeviceSessionSchema,
  PasswordChangeSchema,
  ProfileChangesSchema,
  ProfileSchema,
  SignInResponseSchema,
} from './schemas.ts';
import { changeLanguage, changePassword, getProfile, signIn } from './service.ts';
import { endSession, listSessions } from './session-service.ts';

export const authOperations: Operation[] = [
  {
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Exchange a username and password for a session token',
    body: CredentialsSchema,
    response: SignInResponseSchema,
    hasSecretResponse: true,
    access: null,
    async handleRequest(c) {
      const credentials = parseInput(CredentialsSchema, await readBody(c, false));
      return c.json(await signIn(c.var.dependencies, credentials, getClientAddress(c)));
    },
  },
  defineOperation({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    permissions: [],
    allowsOneTimePassword: true,
    response: EmptySchema,
    handler: (context) => endSession(context, context.actor.sessionId),
  }),
  defineOperation({
    operationId: 'changePassword',
    method: 'post',
    path: '/auth/change-password',
    summary: "Replace the caller's password and end their other sessions",
    permissions: [],
    allowsOneTimePassword: true,
    managesTransaction: true,
    body: PasswordChangeSchema,
    response: ProfileSchema,
    handler: (context, { body }) => changePassword(context, body),
  }),
  defineOperation({
    operationId: 'getProfile',
    method: 'get',
    path: '/profile',
    summary: "Get the caller's profile, permissions, sites and organization",
    permissions: [],
    response: ProfileSchema,
    handler: ({ database, actor }) => getProfile(database, actor.id),
  }),
  defineOperation({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/profile',
    summary: "Set the language of the caller's notifications and exports",
    permissions: [],
    body: ProfileChangesSchema,
    response: ProfileSchema,
    handler: (context, { body }) => changeLanguage(context, body.language),
  }),
  defineOperation({
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    summary: "List the caller's signed-in devices",
    permissions: [],
    query: PageQuerySchema,
    response: createPageSchema(DeviceSessionSchema).openapi('DeviceSessionPage'),
    handler: (context, { query }) => listSessions(context, query),
  }),
  defineOperation({
    operationId: 'endSession',
    method: 'delete',
    path: '/sessions/{id}',
    summary: "Sign out one of the caller's devices",
    permissions: [],
    params: IdParamsSchema,
    response: EmptySchema,
    handler: (context, { params }) => endSession(context, params.id),
  }),
];
