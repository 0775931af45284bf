import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import {ApiError} from './ApiError';
import type {ApiErrorBody} from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** Every failed request rejects with an `ApiError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  serverUrl: string;
  getToken?: () => string | undefined;
  onUnauthorized?: () => void;
  /** Aborts every request that has no signal of its own. */
  signal?: AbortSignal;
  adapter?: AxiosAdapter;
}

type RequestError = AxiosError<Partial<ApiErrorBody> | undefined>;

function convertError({response, message}: RequestError): ApiError {
  if (!response) {
    return new ApiError('no_connection', message);
  }
  const retryAfterSeconds = Number(response.headers['retry-after']);
  // A response without a code came from a proxy, which cannot refuse an edit.
  return new ApiError(
    response.data?.code ?? 'service_unavailable',
    response.data?.message ?? message,
    {
      fields: response.data?.fields,
      retryAfterMs:
        retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
    },
  );
}

/** A captive portal answers 200 with HTML, which must not count as success. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError('no_connection', 'The response body is not JSON.');
  }
  return response;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: `${options.serverUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    signal: options.signal,
    adapter: options.adapter,
  });
  client.interceptors.request.use(config => {
    const token = options.getToken?.();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });
  client.interceptors.response.use(requireJsonBody, (error: RequestError) => {
    if (error.response?.status === 401) {
      options.onUnauthorized?.();
    }
    throw convertError(error);
  });
  return client;
}
