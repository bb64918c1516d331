import { useEffect, useState } from 'react';

import type { Completion } from '../domain/agenda/agendaItem';
import { logRoutine, unlogRoutine } from '../domain/areas/routines/commands';
import type { BoardRow } from '../domain/tv/loadBoard';
import { useCommit, useUndoableAction } from '../hooks/useCommit';
import { useRuntime } from '../hooks/useRuntime';
import { applyCompletion, type Undo } from '../services/applyCompletion';

// Undo restores the record as it was, so it must expire before another device is likely to edit it.
const UNDO_TIMEOUT_MS = 30_000;

interface PinnedRow {
  row: BoardRow;
  index: number;
  /** Null once the check-off has been undone. */
  pendingUndo: Promise<Undo> | null;
}

function insertPinnedRow(rows: BoardRow[], { row, index, pendingUndo }: PinnedRow): BoardRow[] {
  const otherRows = rows.filter(({ key }) => key !== row.key);
  return [...otherRows.slice(0, index), { ...row, isDone: pendingUndo !== null }, ...otherRows.slice(index)];
}

/**
 * A finished task or delivery leaves `rows` at once. It stays pinned at its index while it has the focus,
 * so that the focus does not jump and a second press is Undo.
 */
export function useCheckOffRows(rows: BoardRow[]) {
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const commit = useCommit();
  const [pinned, setPinned] = useState<PinnedRow | null>(null);

  useEffect(() => {
    if (!pinned) return;
    const timer = setTimeout(() => setPinned(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pinned]);

  function toggleRoutine({ id, date }: Completion, isDone?: boolean) {
    return commit((context) =>
      isDone ? unlogRoutine(id, date ?? context.today) : logRoutine(context, id, date ?? context.today),
    );
  }

  async function checkOffRow(row: BoardRow, index: number, completion: Completion) {
    const pendingUndo = applyCompletion(runtime, completion);
    setPinned({ row, index, pendingUndo });
    if (!(await runAction(() => pendingUndo))) setPinned(null);
  }

  async function undoCheckOff(pinnedRow: PinnedRow, pendingUndo: Promise<Undo>) {
    setPinned({ ...pinnedRow, pendingUndo: null });
    const isUndone = await runAction(async () => {
      const undo = await pendingUndo;
      await undo();
      return undo;
    });
    if (!isUndone) setPinned(pinnedRow);
  }

  function toggleRow(row: BoardRow, index: number) {
    const { completion } = row;
    if (!completion) return;
    if (completion.area === 'routines') void toggleRoutine(completion, row.isDone);
    else if (pinned?.row.key === row.key && pinned.pendingUndo) void undoCheckOff(pinned, pinned.pendingUndo);
    else void checkOffRow(row, index, completion);
  }

  return {
    shownRows: pinned ? insertPinnedRow(rows, pinned) : rows,
    toggleRow,
    unpinRow: () => setPinned(null),
  };
}
