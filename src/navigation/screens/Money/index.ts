import { MoneyCard } from '../../../components/Money/MoneyCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { BillDetailScreen } from './BillDetailScreen';
import { BillFormSheet } from './BillFormSheet';
import { BillPaymentFormSheet } from './BillPaymentFormSheet';
import { MoneyScreen, RetirementScreen, SalesScreen } from './MoneyScreen';
import { RetirementPlanFormSheet } from './RetirementPlanFormSheet';
import { SalesDayFormSheet } from './SalesDayFormSheet';
import { WatchItemDetailScreen } from './WatchItemDetailScreen';
import { WatchItemFormSheet } from './WatchItemFormSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` it edits that bill. The other parameters fill in a new one; `amount` is in major units. */
      BillForm:
        | {
            id?: string;
            name?: string;
            amount?: string;
            currency?: string;
            dueDate?: string;
            repeat?: string;
          }
        | undefined;
      BillPaymentForm: { id: string };
      WatchItemForm: { id?: string; symbol?: string } | undefined;
      SalesDayForm: { id?: string; date?: string } | undefined;
      RetirementPlanForm: undefined;
    }
  }
}

export const moneyView: AreaView = {
  Card: MoneyCard,
  cardWidth: 'full',
  Screen: MoneyScreen,
  detailScreens: {
    bill: BillDetailScreen,
    watchItem: WatchItemDetailScreen,
    salesDay: SalesScreen,
    retirementPlan: RetirementScreen,
  },
  routes: [
    defineSheet('BillForm', 'form/bill', BillFormSheet),
    defineSheet('BillPaymentForm', 'form/billPayment/:id', BillPaymentFormSheet),
    defineSheet('WatchItemForm', 'form/watchItem', WatchItemFormSheet),
    defineSheet('SalesDayForm', 'form/salesDay', SalesDayFormSheet),
    defineSheet('RetirementPlanForm', 'form/retirementPlan', RetirementPlanFormSheet),
  ],
};
