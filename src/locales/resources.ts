import { en } from './en';
import { es } from './es';

export const resources = { en: { translation: en }, es: { translation: es satisfies typeof en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
