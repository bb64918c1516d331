import type { VersionedRecord } from '../../domain/sync/versionedRecord';
import type { Repository } from '../../storage/repository';

/**
 * Saving never loses a later version to an earlier one. `listChanges` may repeat versions, and rejects
 * with `cursorExpired` when the cloud was reset or can no longer continue from the cursor.
 */
export type CloudRepository = Repository<VersionedRecord>;

export interface CloudAccount {
  /** Differs between iCloud accounts, and between directories. */
  id: string;
  /** The name of the directory, for the user. */
  name: string | null;
  repository: CloudRepository;
}

export interface CloudService {
  provider: 'icloud' | 'directory';
  /** Null when the user is signed out or has picked no directory. */
  openAccount(): Promise<CloudAccount | null>;
  /** Replaces the database's own device ID, which a system backup copies to a second device. */
  getDeviceId?(): Promise<string>;
  /** Present for the `directory` provider. Resolves to false when the user cancels. */
  pickDirectory?(): Promise<boolean>;
}

export type CloudFailure = 'offline' | 'throttled' | 'quota' | 'refused' | 'cursorExpired' | 'unknown';

export class CloudError extends Error {
  readonly failure: CloudFailure;
  readonly retryAfterMs: number;

  constructor(
    failure: CloudFailure,
    { retryAfterMs = 0, cause }: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(`The cloud request failed with "${failure}"`, { cause });
    this.name = 'CloudError';
    this.failure = failure;
    this.retryAfterMs = retryAfterMs;
  }
}
