export type MailSource = object;
