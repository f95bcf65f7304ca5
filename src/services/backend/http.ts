import { create, isAxiosError, type AxiosInstance } from 'axios';

import { errorResponseSchema } from '@/core/wire/account';
import { REQUEST_TIMEOUT_MS } from '@/src/config/limits';
import { UserError } from '@/src/utils/errors';

export type Http = AxiosInstance;

/** `status` is null if no answer came. */
export class BackendError extends UserError {
  constructor(
    message: string,
    readonly status: number | null,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** Whether the server refused this very request, so that sending it again would not help. */
export const isPermanentError = (error: unknown): error is BackendError =>
  error instanceof BackendError && [400, 403, 404, 409, 411, 413, 415].includes(error.status ?? 0);

interface Options {
  baseURL: string | null;
  token(): Promise<string | null>;
  /** Aborts whatever is under way when the session ends. */
  signal(): AbortSignal;
  onUnauthorized(): Promise<void>;
}

export function createHttp({ baseURL, token, signal, onUnauthorized }: Options): Http {
  const http = create({ baseURL: baseURL ?? undefined, timeout: REQUEST_TIMEOUT_MS });

  http.interceptors.request.use(async (config) => {
    if (baseURL === null) throw new UserError('This build of the app has no server address.');
    config.signal = signal();
    const bearer = await token();
    if (bearer !== null) config.headers.setAuthorization(`Bearer ${bearer}`);
    return config;
  });

  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw new BackendError('The server cannot be reached.', null, error);
    const { status, data } = error.response;
    if (status === 401) await onUnauthorized();
    throw new BackendError(
      errorResponseSchema.safeParse(data).data?.message ?? `The server answered with error ${status}.`,
      status,
    );
  });

  return http;
}
