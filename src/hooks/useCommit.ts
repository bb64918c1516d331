import { useTranslation } from 'react-i18next';

import type { Completion } from '../domain/agenda/agendaItem';
import type { Command } from '../domain/context';
import { CommandError } from '../domain/errors';
import type { RecordChange } from '../domain/records/changes';
import { applyCompletion, type Undo } from '../services/applyCompletion';
import { showToast } from './toast';
import { useRuntime } from './useRuntime';

/**
 * Runs a write and resolves to whether it succeeded. A failure is shown in a toast. With `message`,
 * success is confirmed in a toast that offers Undo.
 */
export function useUndoableAction(): (action: () => Promise<Undo>, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  function reportFailure(error: unknown) {
    showToast(error instanceof CommandError ? error.userMessage : t('common.saveFailed'));
  }
  return async (action, message) => {
    try {
      const undo = await action();
      if (message)
        showToast(message, { label: t('common.undo'), onPress: () => void undo().catch(reportFailure) });
      return true;
    } catch (error) {
      reportFailure(error);
      return false;
    }
  };
}

/** `useUndoableAction` for a command. A form calls `runtime.commitChanges` instead, to show errors in place. */
export function useCommit(): (command: Command | RecordChange[], message?: string) => Promise<boolean> {
  const { commitChanges } = useRuntime();
  const runAction = useUndoableAction();
  return (command, message) =>
    runAction(async () => {
      const inverseChanges = await commitChanges(command);
      return () => commitChanges(inverseChanges);
    }, message);
}

/** `useUndoableAction` for checking off one occurrence. */
export function useCheckOff(): (completion: Completion, title: string) => Promise<boolean> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  return (completion, title) =>
    runAction(
      () => applyCompletion(runtime, completion),
      t(completion.area === 'money' ? 'agenda.paid' : 'agenda.checkedOff', { title }),
    );
}
