import axios, { type AxiosRequestConfig } from 'axios';
import { getServices, type LocalFile } from '../runtime/services';
import { useSessionStore } from '../runtime/sessionStore';
import { type ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** For requests during which the server waits for another host or processes a file. */
export const SLOW_REQUEST_OPTIONS = { timeout: 90_000 };

const errorListeners = new Set<(error: ApiError) => void>();

/** Reports every failed request of the current session. Returns the unsubscribe function. */
export function subscribeToApiErrors(listener: (error: ApiError) => void): () => void {
  errorListeners.add(listener);
  return () => errorListeners.delete(listener);
}

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Sends the request of a generated API function. It rejects with an ApiError. */
export async function sendRequest<Result>(
  request: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const { apiUrl, httpAdapter } = getServices();
  const { token } = useSessionStore.getState();
  try {
    const response = await axios.request<Result>({
      baseURL: apiUrl,
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      ...request,
      ...overrides,
      headers: { ...getAuthorizationHeaders(), ...request.headers, ...overrides?.headers },
    });
    return response.data;
  } catch (error) {
    const apiError = toApiError(error);
    if (token && token === useSessionStore.getState().token) {
      errorListeners.forEach((listener) => listener(apiError));
    }
    throw apiError;
  }
}

/** Downloads `path` of the API to a temporary file. */
export async function downloadApiFile(
  path: string,
  file: Pick<LocalFile, 'name' | 'contentType'>,
): Promise<LocalFile> {
  const { apiUrl, files } = getServices();
  try {
    return await files.downloadFile({
      ...file,
      url: apiUrl + path,
      headers: getAuthorizationHeaders(),
    });
  } catch (error) {
    throw toApiError(error);
  }
}
