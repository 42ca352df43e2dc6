import { t } from 'i18next';
import type { z } from 'zod';

/** Returns the text shown under a form field for a failed zod check. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  if (issue.input === '' || issue.input === undefined) {
    return t('validation.required');
  }
  if (issue.code === 'too_big') {
    const maximum = String(issue.maximum);
    return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge', { maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return t('validation.tooSmall', { minimum: String(issue.minimum) });
  }
  return t('validation.invalid');
}
