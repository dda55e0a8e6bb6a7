import { getFormatters } from '@/services/formatters';
import { i18n, NAMESPACES, resolveLanguage } from '@/services/i18n';

import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];
export type FieldError = components['schemas']['FieldError'];

export class ApiError extends Error {
  /** The HTTP status, or 0 when no reply arrived (`code` is then `network` or `timeout`). */
  readonly status: number;
  readonly code: string;
  readonly fields: FieldError[];
  readonly retryAt?: string;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.retryAt = body.retryAt;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

/** Each feature keeps the sentences for its own codes, so every namespace is searched. */
function findTranslation(key: string): string | undefined {
  for (const language of i18n.languages) {
    for (const namespace of NAMESPACES) {
      const sentence: unknown = i18n.getResource(language, namespace, key);
      if (typeof sentence === 'string') return sentence;
    }
  }
  return undefined;
}

/** Returns a sentence for the user. A refusal with an unknown code keeps the server's message. */
export function translateError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  const sentence = findTranslation(`errors.${error.code}`);
  if (sentence && error.retryAt) {
    const { formatDateTime } = getFormatters(resolveLanguage(i18n.language));
    return sentence.replace('{{retryAt}}', formatDateTime(error.retryAt));
  }
  if (sentence) return sentence;
  return error.status >= 500 ? i18n.t('errors.internal') : error.message;
}

export function translateFieldError(fieldError: Pick<FieldError, 'code' | 'message'>): string {
  return (
    findTranslation(`fieldErrors.${fieldError.code}`) ??
    findTranslation(`errors.${fieldError.code}`) ??
    fieldError.message
  );
}
