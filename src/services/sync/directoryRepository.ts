import { z } from 'zod';

import {
  isDeletionMarker,
  isNewerVersion,
  keepLatestVersions,
  type VersionedRecord,
} from '../../domain/sync/versionedRecord';
import { splitIntoChunks } from '../../utils/collections';
import { decodeEntries, decodePayload } from './cloudEntries';
import { CloudError, type CloudRepository } from './cloudService';

/** A directory that the user's own provider copies between devices. */
export interface SyncDirectory {
  listFileNames(): Promise<string[]>;
  readFile(name: string): Promise<string>;
  /** `name` is always new. */
  createFile(name: string, text: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}

/** The group is the record count. Files with other names are never read or deleted. */
const FILE_NAME = /^mirador-(\d+)-[\w-]+\.jsonl$/;
const END_LINE = '"end"';
const RECORDS_PER_FILE = 500;
const SMALL_FILE_RECORD_COUNT = 100;
const MAX_SMALL_FILE_COUNT = 50;

const cursorSchema = z.array(z.string());

function isSmallFile(name: string): boolean {
  return Number(FILE_NAME.exec(name)?.[1]) < SMALL_FILE_RECORD_COUNT;
}

/**
 * Every save is a new file that is never modified, because providers copy files whole, late and in any
 * order, and a write through them may not truncate. The cursor lists the files that have been read.
 */
export function createDirectoryRepository(directory: SyncDirectory, createId: () => string): CloudRepository {
  async function listFiles(): Promise<string[]> {
    return (await directory.listFileNames()).filter((name) => FILE_NAME.test(name));
  }

  /** One line for each record. Null while the file is only partly written or copied. */
  async function readLines(name: string): Promise<string[] | null> {
    const lines = (await directory.readFile(name)).trimEnd().split('\n');
    return lines.pop() === END_LINE ? lines : null;
  }

  async function writeLines(lines: readonly string[]): Promise<void> {
    for (const chunk of splitIntoChunks(lines, RECORDS_PER_FILE)) {
      await directory.createFile(
        `mirador-${chunk.length}-${createId()}.jsonl`,
        [...chunk, END_LINE].join('\n'),
      );
    }
  }

  /** Keeps the number of files, and so the cost of a sync, from growing with every edit. */
  async function mergeSmallFiles(): Promise<void> {
    const smallFiles = (await listFiles()).filter(isSmallFile);
    if (smallFiles.length <= MAX_SMALL_FILE_COUNT) return;
    const recordsByFile = new Map<string, VersionedRecord[]>();
    for (const name of smallFiles) {
      const records = (await readLines(name))?.map(decodePayload);
      if (records?.every((record) => record !== null)) recordsByFile.set(name, records);
    }
    await writeLines(
      keepLatestVersions([...recordsByFile.values()].flat()).map((record) => JSON.stringify(record)),
    );
    for (const name of recordsByFile.keys()) await directory.deleteFile(name);
  }

  /** Replaces the files that still hold the content of a purged record. */
  async function removePurgedContent(markers: readonly VersionedRecord[]): Promise<void> {
    const markersById = new Map(markers.map((marker) => [marker.id, marker]));
    function isPurged(line: string): boolean {
      const record = decodePayload(line);
      const marker = record && markersById.get(record.id);
      return marker ? isNewerVersion(marker, record) : false;
    }
    for (const name of await listFiles()) {
      const lines = (await readLines(name)) ?? [];
      const keptLines = lines.filter((line) => !isPurged(line));
      if (keptLines.length === lines.length) continue;
      await writeLines(keptLines);
      await directory.deleteFile(name);
    }
  }

  return {
    async saveRecords(records) {
      await writeLines(records.map((record) => JSON.stringify(record)));
      const markers = records.filter(isDeletionMarker);
      if (markers.length > 0) await removePurgedContent(markers);
      await mergeSmallFiles();
    },

    async listChanges(cursor) {
      const previousFiles = new Set(cursor === null ? [] : cursorSchema.parse(JSON.parse(cursor)));
      const files = await listFiles();
      const readFiles = files.filter((name) => previousFiles.has(name));
      if (previousFiles.size > 0 && readFiles.length === 0) throw new CloudError('cursorExpired');

      const unreadFiles = files.filter((name) => !previousFiles.has(name));
      const entries = [];
      for (const name of unreadFiles) {
        if (entries.length >= RECORDS_PER_FILE) break;
        const lines = await readLines(name);
        if (!lines) continue;
        entries.push(...lines.map((payload, index) => ({ key: `${name}:${index}`, payload })));
        readFiles.push(name);
      }
      return {
        ...decodeEntries(entries),
        cursor: readFiles.length > 0 ? JSON.stringify(readFiles) : null,
        hasMore: entries.length >= RECORDS_PER_FILE,
      };
    },

    async deleteAll() {
      for (const name of await listFiles()) await directory.deleteFile(name);
    },
  };
}
