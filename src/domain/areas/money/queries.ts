import type { QueryContext } from '../../context';
import { getHorizonRange } from '../../dates/horizon';
import type { AreaQueries } from '../areaQueryTypes';
import { payBill } from './billCommands';
import { listBillSchedules, listOwedOccurrences } from './billOccurrences';
import { listBillAgendaItems, loadBillsOverview } from './billQueries';
import { calculateForecast, loadRetirementPlan } from './retirement';
import { listSalesSummaries } from './sales';
import { listPriceAlertItems } from './watchlist';

/** For a user without open bills: one fact from the first other section that has any. */
async function describeOtherSections(context: QueryContext): Promise<string | null> {
  const { reader, t, formatter } = context;
  const [sales] = await listSalesSummaries(context);
  if (sales) return t('money.sales.weekSummary', { amount: formatter.formatWholeMoney(sales.week.proceeds) });
  const symbolCount = await reader.countRecords('watchItem');
  if (symbolCount > 0) return t('money.watchlist.symbolCount', { count: symbolCount });
  const plan = await loadRetirementPlan(context);
  if (plan) {
    const amount = formatter.formatWholeMoney(calculateForecast(plan).balance);
    return t('money.retirement.summary', { amount, age: plan.retireAge });
  }
  const paidBills = await reader.listDates('bill', { limit: 1 });
  return paidBills.length > 0 ? t('money.bills.allPaid') : null;
}

export async function loadMoneyCard(context: QueryContext) {
  const bills = await loadBillsOverview(context);
  return { bills, summary: bills.occurrences.length > 0 ? null : await describeOtherSections(context) };
}

export const moneyQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const items = await Promise.all([
      listBillAgendaItems(context, range),
      listPriceAlertItems(context, range),
    ]);
    return items.flat();
  },
  completeItem: (context, { id, date }) => payBill(context, id, date),
  async getSummary(context) {
    const { t, today } = context;
    const owed = await listOwedOccurrences(context, { to: getHorizonRange('week', today).to });
    const overdueCount = owed.filter(({ dueDate }) => dueDate < today).length;
    if (overdueCount > 0) return t('money.bills.overdueCount', { count: overdueCount });
    if (owed.length > 0) return t('money.bills.weekCount', { count: owed.length });
    const hasOpenBills = (await listBillSchedules(context)).length > 0;
    return hasOpenBills ? t('money.bills.noneThisWeek') : describeOtherSections(context);
  },
};
