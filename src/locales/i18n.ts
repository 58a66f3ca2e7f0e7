import { AppError, getErrorCode } from '@fretside/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

/** Returns what to tell the user about a failure, including what to do next. */
export function getErrorText(error: unknown): string {
  const retryAfterSeconds = error instanceof AppError ? error.retryAfterSeconds : undefined;
  const errorText = i18n.t(`errors.${getErrorCode(error)}`);
  if (retryAfterSeconds === undefined) return errorText;

  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const retryText =
    minuteCount <= 60
      ? i18n.t('common.retryInMinutes', { count: minuteCount })
      : i18n.t('common.retryInHours', { count: Math.ceil(minuteCount / 60) });
  return `${errorText} ${retryText}`;
}
