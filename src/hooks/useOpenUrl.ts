import { useTranslation } from 'react-i18next';

import { showToast } from './toast';
import { useServices } from './useRuntime';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  return (url) => void links.openUrl(url).catch(() => showToast(t('common.openFailed')));
}

/** Only dialling characters reach the link, whatever the user typed. */
export function buildPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+,]/g, '')}`;
}
