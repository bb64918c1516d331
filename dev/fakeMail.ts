import type { MailSource } from '../src/services/mail/mailSource';
import { simulateFailure, type DevEnvironment } from './environment';

export interface FakeMail extends MailSource {
  unreadCount: number | null;
}

const SAMPLE_UNREAD_COUNT = 12;

export function createFakeMail(environment: DevEnvironment): FakeMail {
  const isAvailable = !['fresh', 'empty', 'denied', 'unsupported'].includes(environment.scenario);
  const mail: FakeMail = {
    unreadCount: isAvailable ? SAMPLE_UNREAD_COUNT : null,
    async getUnreadCount() {
      await simulateFailure(environment, 'mail');
      return mail.unreadCount;
    },
  };
  return mail;
}
