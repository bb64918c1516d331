import { useDataQuery } from '../../hooks/useDataQuery';

export function useUnreadMail() {
  return useDataQuery(['email', 'unread'], ({ sources }) => sources.mail.getUnreadMail());
}
