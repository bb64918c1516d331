import type { LockSettings } from '../../domain/lock/lockRules';

export interface AuthenticationPrompt {
  reason: string;
  cancelLabel: string;
}

/** `noPasscode` means that the device has no screen lock to check against. */
export type AuthenticationResult = 'success' | 'cancelled' | 'noPasscode' | 'failed';

export interface LockService {
  /** Null before the first write. Rejects when the stored settings cannot be read. */
  readSettings(): Promise<LockSettings | null>;
  writeSettings(settings: LockSettings): Promise<void>;
  /** Biometrics, or the device passcode in their place. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Milliseconds on a clock that the user cannot set. */
  getMonotonicMs(): number;
  /** Android takes its app-switcher snapshot before a cover can be drawn. The result lifts the block. */
  blockScreenCapture?(): () => void;
}
