import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import openApiDocument from '../../server/openapi.json';
import { ApiError } from '../../src/api/errors';
import type { ErrorCode } from '../../src/api/generated/lanyard.schemas';
import type { OperationArguments, OperationName, OperationResult } from '../../src/api/operations';

/** A handler has the arguments and result of the generated function with the same name. */
export type Handlers = {
  [Name in OperationName]?: (
    ...args: OperationArguments<Name>
  ) => OperationResult<Name> | Promise<OperationResult<Name>>;
};

interface ReceivedRequest {
  operation: OperationName;
  args: unknown[];
  idempotencyKey: unknown;
  authorization: unknown;
}

interface DocumentedOperation {
  operationId: string;
  requestBody?: unknown;
}

const paths: Record<string, Record<string, DocumentedOperation>> = openApiDocument.paths;

const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, requestBody }]) => ({
    method,
    pattern: new RegExp(`^${path.replace(/{\w+}/g, '([^/]+)')}$`),
    operation: operationId as OperationName,
    hasBody: requestBody !== undefined,
  })),
);

/** Throw this from a handler to answer with an API error. */
export function createRefusal(status: number, code: ErrorCode, details = {}): ApiError {
  return new ApiError(status, { code, message: code, details });
}

function parseRequest({
  method,
  url = '',
  data,
  params,
  headers,
}: InternalAxiosRequestConfig): ReceivedRequest {
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  );
  if (!route) throw new Error(`${method} ${url} is not in the OpenAPI file`);
  const pathParameters = route.pattern.exec(url)?.slice(1) ?? [];
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return {
    operation: route.operation,
    args: [...pathParameters, ...(route.hasBody ? [body] : []), ...(params ? [params] : [])],
    idempotencyKey: headers.get('Idempotency-Key'),
    authorization: headers.get('Authorization'),
  };
}

/** The API's routes as an axios adapter. It holds records, and none of the server's business rules. */
export function createInMemoryServer(handlers: Handlers) {
  const requests: ReceivedRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    if (!server.isReachable) throw new Error('Network Error');
    const request = parseRequest(config);
    requests.push(request);
    const respond = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: { 'content-type': 'application/json' },
      data: JSON.stringify(body),
      config,
    });
    try {
      const handler = handlers[request.operation];
      if (!handler) throw createRefusal(404, 'NOT_FOUND');
      return respond(200, await Reflect.apply(handler, undefined, request.args));
    } catch (error) {
      if (error instanceof ApiError) return respond(error.status, error.body);
      throw error;
    }
  };

  const server = {
    adapter,
    handlers,
    isReachable: true,
    listRequests: (operation: OperationName) =>
      requests.filter((request) => request.operation === operation),
  };
  return server;
}
