/** A command refused its input. Nothing was written. */
export class CommandError extends Error {
  /** Already translated, in the user's words. */
  readonly userMessage: string;
  /** The form field to show `userMessage` under. */
  readonly field: string | null;

  constructor(message: string, { userMessage, field }: { userMessage: string; field?: string }) {
    super(message);
    this.name = 'CommandError';
    this.userMessage = userMessage;
    this.field = field ?? null;
  }
}

/** The device does not have the capability, such as an on-device model. */
export class Unsupported extends Error {
  constructor(capability: string) {
    super(`The capability "${capability}" is not supported on this device`);
    this.name = 'Unsupported';
  }
}
