import { useTranslation } from 'react-i18next';

import { permissionIcons } from '../../../components/Settings/permissionIcons';
import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { usePermission } from '../../../hooks/usePermission';
import { PERMISSIONS, type Permission } from '../../../services/permissionService';

function PermissionRow({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission(permission);
  const actions = {
    undetermined: request,
    granted: openSettings,
    denied: openSettings,
    unavailable: undefined,
  };
  const onPress = status && actions[status];
  return (
    <Row
      icon={permissionIcons[permission]}
      title={t(`settings.permissions.names.${permission}`)}
      subtitle={status ? t(`settings.permissions.statuses.${status}`) : t('common.loading')}
      subtitleTone={status === 'granted' ? 'success' : undefined}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function PermissionSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.permissions.title')}>
      <PageScroll>
        <RowGroup>
          {PERMISSIONS.map((permission) => (
            <PermissionRow key={permission} permission={permission} />
          ))}
        </RowGroup>
        <Footnote>{t('settings.permissions.footnote')}</Footnote>
      </PageScroll>
    </Page>
  );
}
