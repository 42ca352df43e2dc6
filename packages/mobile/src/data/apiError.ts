import { isAxiosError } from 'axios';
import { t } from 'i18next';
import { NAMESPACES } from '../i18n';
import type { ErrorResponse } from './api/generated';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    readonly details: ErrorResponse['details'] = {},
  ) {
    super(`The API request failed with status ${status} and code ${code}`);
  }
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error) || !error.response) {
    return new ApiError(null, 'network_error');
  }
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'unknown', data?.details);
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isPlanError(error: unknown): boolean {
  return hasErrorCode(error, 'plan_expired', 'plan_limit');
}

export function isFieldRefused(error: unknown, fieldName: string): boolean {
  return hasErrorCode(error, 'validation_error') && fieldName in Object(error.details.json);
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  return (
    error.status === null || error.status === 408 || error.status === 429 || error.status >= 500
  );
}

/** Translates `errors.<code>` from whichever namespace defines it, with `details` as its values. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = t('errors.unknown');
  if (!(error instanceof ApiError)) {
    return defaultValue;
  }
  return t(`errors.${error.code}`, { ns: NAMESPACES, defaultValue, replace: error.details });
}
