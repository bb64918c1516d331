import type { MailSource } from '../src/services/mail/mailSource';
import type { DevEnvironment } from './environment';

export function createFakeMail(_environment: DevEnvironment): MailSource {
  return {};
}
