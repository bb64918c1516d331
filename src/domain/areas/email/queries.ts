import type { AreaQueries } from '../areaQueryTypes';

export const emailQueries: AreaQueries = {
  async getSummary({ sources, t, formatter }) {
    const count = await sources.mail.getUnreadCount();
    return count === null ? null : t('email.summary', { count, total: formatter.formatNumber(count) });
  },
};
