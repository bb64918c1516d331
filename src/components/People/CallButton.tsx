import { useTranslation } from 'react-i18next';

import { buildPhoneUrl, useOpenUrl } from '../../hooks/useOpenUrl';
import { RowAction } from '../Records/RowAction';

export function CallButton({ phoneNumber }: { phoneNumber: string }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <RowAction
      label={t('agenda.call')}
      icon="call"
      accessibilityLabel={t('agenda.call')}
      onPress={() => openUrl(buildPhoneUrl(phoneNumber))}
    />
  );
}
