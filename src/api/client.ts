import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useConnectionStore } from '../store/connection-store';
import { useTokenStore } from '../store/session-store';
import { ApiError, UnreachableError } from './errors';
import type { ErrorResponse } from './generated/lanyard.schemas';

const REQUEST_TIMEOUT_MS = 20_000;

export interface RequestOptions {
  /** Defaults to a new key. */
  idempotencyKey?: string;
  /** Defaults to the token of the current session. */
  token?: string;
  responseType?: 'arraybuffer';
  onUploadProgress?: (fraction: number) => void;
}

export const httpClient = axios.create({ validateStatus: null });

/** Sends the request, and aborts it after REQUEST_TIMEOUT_MS in which no data moves. */
function sendWithTimeout(
  config: AxiosRequestConfig,
  options: RequestOptions,
): Promise<AxiosResponse> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  return new Promise<AxiosResponse>((resolve, reject) => {
    function restartTimer() {
      clearTimeout(timer);
      if (isSettled) return;
      timer = setTimeout(() => {
        controller.abort();
        reject(new UnreachableError(`No response within timeout (${REQUEST_TIMEOUT_MS} ms)`));
      }, REQUEST_TIMEOUT_MS);
    }
    restartTimer();
    httpClient
      .request({
        ...config,
        signal: controller.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress: ({ progress = 0 }) => {
          restartTimer();
          options.onUploadProgress?.(progress);
        },
      })
      .then(resolve, (cause) => reject(new UnreachableError('Network request failed', { cause })));
  }).finally(() => {
    isSettled = true;
    clearTimeout(timer);
  });
}

/** False for the page of a captive portal or a proxy, whatever its status. */
function isApiResponse({ status, headers }: AxiosResponse, expectsFile: boolean): boolean {
  const contentType = String(headers['content-type']);
  if (expectsFile && status === 200) return /^(text\/csv|image\/)/.test(contentType);
  return contentType.startsWith('application/json');
}

function readErrorBody({ data }: AxiosResponse): Partial<ErrorResponse> | null {
  return data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
}

async function exchangeRequest<Result>(
  config: AxiosRequestConfig,
  options: RequestOptions,
): Promise<Result> {
  const token = options.token ?? useTokenStore.getState().token;
  const responseType = options.responseType ?? config.responseType;
  const headers = {
    ...config.headers,
    Authorization: token && `Bearer ${token}`,
    ...(config.method !== 'GET' && {
      'Idempotency-Key': options.idempotencyKey ?? randomUUID(),
      'Sent-At': new Date().toISOString(),
    }),
  };
  const response = await sendWithTimeout({ ...config, headers, responseType }, options);
  const isFromApi = isApiResponse(response, responseType !== undefined);
  if (isFromApi && response.status === 200 && typeof response.data === 'object')
    return response.data;

  const { code, message = '', details = {} } = (isFromApi && readErrorBody(response)) || {};
  if (!code)
    throw new UnreachableError(`A response with status (${response.status}) is not from the API`);
  if (code === 'SESSION_REQUIRED' && token === useTokenStore.getState().token) {
    useTokenStore.setState({ token: null });
  }
  throw new ApiError(response.status, { code, message, details });
}

/** Every generated function calls this. It rejects with `ApiError` or `UnreachableError`. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  options: RequestOptions = {},
): Promise<Result> {
  try {
    const result = await exchangeRequest<Result>(config, options);
    useConnectionStore.setState({ isOnline: true });
    return result;
  } catch (error) {
    useConnectionStore.setState({ isOnline: !(error instanceof UnreachableError) });
    throw error;
  }
}
