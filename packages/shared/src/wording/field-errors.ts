import type { z } from 'zod';
import type { Texts } from '../i18n/languages';
import type { Translate } from '../i18n/translator';

type Issue = z.core.$ZodRawIssue;

function sizeMessage(issue: Extract<Issue, { code: 'too_small' | 'too_big' }>, t: Translate): string {
  const measure = issue.origin === 'string' ? 'length' : issue.origin === 'array' ? 'items' : 'value';
  if (issue.code === 'too_big') return t(`field.max.${measure}`, { maximum: issue.maximum });
  if (measure !== 'value' && issue.minimum === 1) return t('field.required');
  return issue.inclusive === false
    ? t('field.over', { minimum: issue.minimum })
    : t(`field.min.${measure}`, { minimum: issue.minimum });
}

/**
 * Zod's complaints in plain words, for forms and for the server alike: `schema.safeParse(input, { error: fieldErrorMap(t) })`.
 * A `refine` names its own message with `params: { key }`, a key under `field.custom`.
 */
export function fieldErrorMap(t: Translate): z.core.$ZodErrorMap {
  return (issue) => {
    if (issue.code === 'custom' && issue.params?.key) {
      // Zod does not type a refinement's params.
      return t(`field.custom.${issue.params.key as keyof Texts['field']['custom']}`, {
        replace: issue.params,
      });
    }
    if (issue.input === undefined || issue.input === null || issue.input === '') return t('field.required');
    switch (issue.code) {
      case 'too_small':
      case 'too_big':
        return sizeMessage(issue, t);
      case 'invalid_type':
        if (issue.expected === 'int') return t('blocker.wholeNumber');
        return t(issue.expected === 'number' ? 'blocker.invalidNumber' : 'field.invalid');
      case 'invalid_format':
        if (issue.format === 'email') return t('field.email');
        return t(issue.format === 'date' ? 'field.date' : 'field.invalid');
      case 'invalid_value':
        return t('field.oneOf', { values: issue.values.map(String).join(', ') });
      default:
        return t('field.invalid');
    }
  };
}

const MOST_FIELDS = 50;

/** Messages by dotted path, as an error reply's `fields` has them. */
export function fieldMessages({ issues }: z.ZodError): Record<string, string> {
  // Reversed, so that a field's first complaint wins.
  return Object.fromEntries(
    issues
      .slice(0, MOST_FIELDS)
      .reverse()
      .map(({ path, message }) => [path.join('.') || 'body', message]),
  );
}
