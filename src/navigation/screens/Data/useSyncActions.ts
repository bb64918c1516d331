import { useTranslation } from 'react-i18next';

import { showToast } from '../../../hooks/toast';
import { useServices } from '../../../hooks/useRuntime';
import { useSyncEngine } from '../../../hooks/useSync';

/** The sync settings that the user can change. Each reports its failure in a toast. */
export function useSyncActions() {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const engine = useSyncEngine();
  const reportFailure = () => showToast(t('sync.changeFailed'));
  return {
    setEnabled: (isEnabled: boolean) => engine.setEnabled(isEnabled).catch(reportFailure),
    acceptAccount: () => engine.acceptAccount().catch(reportFailure),
    pickDirectory: () =>
      cloud.pickDirectory?.().then((isPicked) => (isPicked ? engine.syncNow() : undefined), reportFailure),
  };
}
