import { ApiError } from '@railside/client/api';
import { Refusal } from '@railside/domain/core';
import type { core } from 'zod';
import { i18n } from './index';

/** What to tell the user about a failure. Any area may word a code, under its `errors`. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError || error instanceof Refusal)) {
    return i18n.t('common.errors.unexpected');
  }
  const areas = Object.keys(i18n.getResourceBundle('en', 'translation') as object);
  const keys = areas.map((area) => `${area}.errors.${error.code}`);
  const serverText = error instanceof ApiError && error.code === 'unexpected' ? '' : error.message;
  return i18n.t(keys, { replace: error.details, defaultValue: serverText });
}

/** Words a form's zod issue. A schema's own message wins, and may be a string key. */
export function issueMessage(issue: core.$ZodRawIssue): string {
  const { t } = i18n;
  const blank = issue.input === undefined || issue.input === null || issue.input === '';
  if (blank) return t('common.form.required');
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return t('common.form.tooFew', { limit });
      return t(issue.origin === 'string' ? 'common.form.tooShort' : 'common.form.tooSmall', {
        limit,
      });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return t('common.form.tooMany', { limit });
      return t(issue.origin === 'string' ? 'common.form.tooLong' : 'common.form.tooBig', { limit });
    }
    case 'invalid_type':
      if (issue.expected === 'int') return t('common.form.wholeNumber');
      return t(issue.expected === 'number' ? 'common.form.number' : 'common.form.invalid');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'common.form.email' : 'common.form.invalid');
    default:
      return t('common.form.invalid');
  }
}
