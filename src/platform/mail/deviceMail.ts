import type { MailSource } from '../../services/mail/mailSource';

export function createDeviceMail(): MailSource {
  return {};
}
