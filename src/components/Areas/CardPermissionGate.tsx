import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaKey } from '../../domain/areas/areaKeys';
import { usePermission } from '../../hooks/usePermission';
import type { Permission } from '../../services/permissionService';
import { InlineNotice } from '../UI/InlineNotice';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Skeleton } from '../UI/Skeleton';
import { AreaCard } from './AreaCard';

export interface CardPermissionGateProps {
  area: AreaKey;
  permission: Permission;
  /** The card, shown once the permission is granted. */
  children: ReactNode;
}

/** Skipped: "Nothing yet" with a button that asks. Denied: one "Enable in settings" row. */
export function CardPermissionGate({ area, permission, children }: CardPermissionGateProps) {
  const { t } = useTranslation();
  const { status, request, openSettings } = usePermission(permission);
  const areaName = t(`areas.${area}`);

  if (status === 'granted') return children;
  if (status === 'denied') {
    return (
      <RowGroup>
        <Row
          area={area}
          title={areaName}
          subtitle={t('permissionStates.enableInSettings')}
          hasChevron
          onPress={openSettings}
        />
      </RowGroup>
    );
  }
  const connectAction = {
    label: t('permissionStates.connect'),
    accessibilityLabel: t('permissionStates.connectArea', { area: areaName }),
    onPress: request,
  };
  return (
    <AreaCard area={area}>
      {status === undefined && <Skeleton variant="inline" />}
      {status === 'undetermined' && <InlineNotice message={t('common.nothingYet')} action={connectAction} />}
      {status === 'unavailable' && <InlineNotice message={t('permissionStates.unavailable')} />}
    </AreaCard>
  );
}
