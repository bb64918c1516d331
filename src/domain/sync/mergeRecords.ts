import type { TFunction } from 'i18next';

import { deriveRecordId } from '../records/changes';
import { MAX_TITLE_LENGTH } from '../records/fieldSchemas';
import { parseStoredRecord } from '../records/storedRecord';
import { compareVersions, type VersionedRecord } from './versionedRecord';

export interface LocalVersion {
  record: VersionedRecord;
  /** True until the cloud has acknowledged this version. */
  isPending: boolean;
}

export interface MergeContext {
  deviceId: string;
  t: TFunction;
}

export interface MergeResult {
  /** Remote versions that replace the local ones. */
  winners: VersionedRecord[];
  /** Records of which the cloud holds the same version as this device. */
  confirmedIds: string[];
  /** New records that keep the text of a losing edit. */
  conflictCopies: VersionedRecord[];
}

/** Whether `descendant` was written on a device that had already seen `ancestor`. */
function descendsFrom(descendant: VersionedRecord, ancestor: VersionedRecord): boolean {
  return Object.entries(ancestor.versionVector).every(
    ([deviceId, updatedAt]) => (descendant.versionVector[deviceId] ?? '') >= updatedAt,
  );
}

/** Every device derives the same ID and timestamps, so a conflict that two of them see gives one copy. */
function buildConflictCopy(
  loser: VersionedRecord,
  winner: VersionedRecord,
  t: TFunction,
): VersionedRecord | null {
  if (loser.deletedAt !== null || descendsFrom(winner, loser)) return null;
  const record = parseStoredRecord(loser);
  if (record?.collection !== 'note' && record?.collection !== 'journalEntry') return null;
  if (record.title === winner.data.title && record.body === winner.data.body) return null;

  const suffix = t('sync.conflictSuffix');
  const titleCodePoints = [...record.title].slice(0, MAX_TITLE_LENGTH - suffix.length - 1);
  const title = `${titleCodePoints.join('')} ${suffix}`.trim();
  return {
    ...loser,
    id: deriveRecordId(record.collection, 'conflict', loser.id, JSON.stringify(loser.versionVector)),
    data: { ...loser.data, title },
    versionVector: {},
  };
}

/** Last writer wins. Only a device that took part in a conflict copies the losing text. */
export function mergeRecords(
  remoteRecords: readonly VersionedRecord[],
  localVersions: ReadonlyMap<string, LocalVersion>,
  { deviceId, t }: MergeContext,
): MergeResult {
  const result: MergeResult = { winners: [], confirmedIds: [], conflictCopies: [] };
  function keepLosingText(loser: VersionedRecord, winner: VersionedRecord) {
    const copy = buildConflictCopy(loser, winner, t);
    if (copy) result.conflictCopies.push(copy);
  }

  for (const remote of remoteRecords) {
    const local = localVersions.get(remote.id);
    if (!local) {
      result.winners.push(remote);
      continue;
    }
    const order = compareVersions(remote, local.record);
    if (order === 0) {
      result.confirmedIds.push(remote.id);
    } else if (order > 0) {
      result.winners.push(remote);
      const wasWrittenHere = local.record.versionVector[deviceId] === local.record.updatedAt;
      // A pending edit can carry an earlier `deviceId`, as after a restore from a system backup.
      if (wasWrittenHere || local.isPending) keepLosingText(local.record, remote);
    } else if (local.isPending) {
      keepLosingText(remote, local.record);
    }
  }
  return result;
}
