import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/UI/Footnote';
import { Page, PageScroll } from '../../../components/UI/Page';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Stack } from '../../../components/UI/Stack';
import { StatusCard } from '../../../components/UI/StatusCard';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { LOCK_TIMEOUT_MINUTES, type LockSettings } from '../../../domain/lock/lockRules';
import { showToast } from '../../../hooks/toast';
import { useAuthentication, useLockSettings } from '../../../hooks/useAppLock';
import { useServices } from '../../../hooks/useRuntime';
import { updateLockSettings } from '../../../services/lock/lockSettings';

export function LockSettingsScreen() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { lockEnabled, includeHealthInVoice } = useLockSettings();
  const authenticate = useAuthentication();
  const state = lockEnabled ? 'on' : 'off';

  async function changeSettings(changes: Partial<LockSettings>) {
    // Turning the lock on asks too, which proves that the user will be able to open it.
    const requiresAuthentication = lockEnabled || changes.lockEnabled;
    if (requiresAuthentication && !(await authenticate(t('lock.reasons.change')))) return;
    await updateLockSettings(lock, changes).catch(() => showToast(t('lock.settings.saveFailed')));
  }

  return (
    <Page title={t('lock.title')}>
      <PageScroll>
        <StatusCard
          icon={lockEnabled ? 'lock-closed-outline' : 'lock-open-outline'}
          tone={lockEnabled ? 'success' : undefined}
          title={t(`lock.settings.${state}.title`)}
          message={t(`lock.settings.${state}.message`, { minutes: LOCK_TIMEOUT_MINUTES })}
        />
        <Stack gap="sm">
          <RowGroup>
            <SwitchRow
              icon="finger-print-outline"
              title={t('lock.settings.enable')}
              isOn={lockEnabled}
              onChange={(isOn) => changeSettings({ lockEnabled: isOn })}
            />
          </RowGroup>
          <Footnote>{t('lock.settings.enableFootnote')}</Footnote>
        </Stack>
        <Stack gap="sm">
          <RowGroup>
            <SwitchRow
              icon="medkit-outline"
              title={t('lock.settings.includeHealth')}
              isOn={includeHealthInVoice}
              onChange={(isOn) => changeSettings({ includeHealthInVoice: isOn })}
            />
          </RowGroup>
          <Footnote>{t('lock.settings.includeHealthFootnote')}</Footnote>
        </Stack>
      </PageScroll>
    </Page>
  );
}
