import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Footnote } from '../../../components/UI/Footnote';
import { Notice } from '../../../components/UI/Notice';
import { QueryContent } from '../../../components/UI/QueryContent';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import { Stack } from '../../../components/UI/Stack';
import { Typography } from '../../../components/UI/Typography';
import type { VoiceAction } from '../../../domain/voice/actions';
import { describeVoiceAction } from '../../../domain/voice/describeAction';
import { readLinkedAction } from '../../../domain/voice/links';
import { useUndoableAction } from '../../../hooks/useCommit';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRuntime } from '../../../hooks/useRuntime';
import { applyVoiceAction } from '../../../services/voice/applyVoiceAction';
import type { RouteProps } from '../../routeDefinition';

function ActionSummary({ action }: { action: VoiceAction }) {
  const { t } = useTranslation();
  const { formatter } = useEnvironment();
  const { title, details } = describeVoiceAction({ t, formatter }, action);
  return (
    <Stack gap="md">
      <Card variant="muted">
        <Typography variant="heading">{title}</Typography>
        <Typography>{details}</Typography>
      </Card>
      <Footnote>{t('voice.confirmation.footnote')}</Footnote>
    </Stack>
  );
}

/** Opened by a link to an action that has no form. Nothing changes until the user confirms. */
export function ActionConfirmationSheet({ route }: RouteProps<'ActionConfirmation'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const [isSaving, setIsSaving] = useState(false);
  // One ID for the life of the sheet, so that a double tap applies the action once.
  const actionId = useMemo(() => runtime.services.createId(), [runtime]);
  const query = useDataQuery(['linkedAction', actionId, route.params], (context) =>
    readLinkedAction(context, actionId, route.params),
  );
  const closeSheet = () => navigation.isFocused() && navigation.goBack();

  async function confirmAction(action: VoiceAction) {
    setIsSaving(true);
    const isUndoable = action.type !== 'setUnreadMailCount';
    const isApplied = await runAction(
      async () => {
        const inverseChanges = await applyVoiceAction(runtime, action);
        return () => runtime.commitChanges(inverseChanges);
      },
      isUndoable ? t('voice.saved') : undefined,
    );
    if (isApplied) closeSheet();
    else setIsSaving(false);
  }

  const linkedAction = query.data;
  const footer = linkedAction && (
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
      footer={footer}
    >
      <QueryContent query={query} variant="inline">
        {(action) =>
          action ? (
            <ActionSummary action={action} />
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
