import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Footnote } from '../../../components/UI/Footnote';
import { Notice } from '../../../components/UI/Notice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import { Stack } from '../../../components/UI/Stack';
import { ActionSummary } from '../../../components/Voice/ActionSummary';
import type { VoiceAction } from '../../../domain/voice/actions';
import { runVoiceAction } from '../../../domain/voice/commands';
import { readLinkedAction } from '../../../domain/voice/links';
import { useUndoableAction } from '../../../hooks/useCommit';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import { applyVoiceAction } from '../../../services/voice/applyVoiceAction';
import type { RouteProps } from '../../routeDefinition';

/** Opened by a link to an action that has no form. Nothing changes until the user confirms. */
export function ActionConfirmationSheet({ route }: RouteProps<'ActionConfirmation'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const hasStartedSaving = useRef(false);
  const query = useDataQuery(['linkedAction', route.key, route.params], (context) =>
    readLinkedAction(context, route.key, route.params),
  );
  const closeSheet = () => navigation.isFocused() && navigation.goBack();

  async function confirmAction(action: VoiceAction) {
    if (hasStartedSaving.current) return;
    hasStartedSaving.current = true;
    setIsSaving(true);
    const isUndoable = action.type !== 'setUnreadMailCount';
    const isApplied = await runAction(
      async () => {
        const inverseChanges = await applyVoiceAction(runtime, action, runVoiceAction);
        return () => runtime.commitChanges(inverseChanges);
      },
      isUndoable ? t('voice.saved') : undefined,
    );
    if (isApplied) return closeSheet();
    hasStartedSaving.current = false;
    setIsSaving(false);
  }

  const linkedAction = query.data;
  const confirmButton = linkedAction && (
    <Button
      label={t('voice.confirmation.confirm')}
      isBusy={isSaving}
      onPress={() => void confirmAction(linkedAction)}
    />
  );
  return (
    <SheetPanel
      title={t(linkedAction === null ? 'voice.confirmation.link' : 'voice.confirmation.title')}
      onClose={closeSheet}
      footer={
        linkedAction === null ? (
          <Button label={t('voice.confirmation.acknowledge')} variant="muted" onPress={closeSheet} />
        ) : (
          confirmButton
        )
      }
    >
      <QueryContent query={query} variant="inline">
        {(action) =>
          action ? (
            <Stack gap="md">
              <Card variant="muted">
                <ActionSummary action={action} />
              </Card>
              <Footnote>{t('voice.confirmation.footnote')}</Footnote>
            </Stack>
          ) : (
            <Notice
              icon="link-outline"
              title={t('voice.confirmation.invalidTitle')}
              message={t('voice.confirmation.invalidMessage')}
            />
          )
        }
      </QueryContent>
    </SheetPanel>
  );
}
