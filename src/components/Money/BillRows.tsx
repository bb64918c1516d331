import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';

import { canReopenPayment, reopenPayment } from '../../domain/areas/money/billCommands';
import {
  getBillCompletion,
  type Bill,
  type BillOccurrence,
  type PaidOccurrence,
} from '../../domain/areas/money/billOccurrences';
import { useCheckOff, useCommit } from '../../hooks/useCommit';
import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { joinDetails } from '../../utils/text';
import { CheckCircle } from '../UI/CheckCircle';
import { CheckOffRow } from '../UI/CheckOffRow';
import { memoByValue } from '../UI/memoByValue';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

export function getBillDeletionText(t: TFunction, { name }: Bill): DeletionText {
  return {
    message: t('money.bills.deleted'),
    question: { title: t('money.bills.deleteTitle', { name }), message: t('money.bills.deleteMessage') },
  };
}

export function getOccurrenceKey(occurrence: BillOccurrence | PaidOccurrence): string {
  return 'payment' in occurrence ? occurrence.payment.id : `${occurrence.bill.id}:${occurrence.dueDate}`;
}

export interface OwedRowProps {
  occurrence: BillOccurrence;
  /** `date` is for the bill's own screen, where its name is the page title. */
  variant?: 'name' | 'date';
}

export function OwedRow({ occurrence, variant = 'name' }: OwedRowProps) {
  const { t, formatter, today } = useEnvironment();
  const checkOff = useCheckOff();
  const openRecord = useOpenRecord();
  const { bill, dueDate, amount } = occurrence;
  const day = formatter.formatDay(dueDate);
  const rowProps =
    variant === 'date'
      ? { title: day }
      : {
          title: bill.name,
          subtitle: joinDetails(day, bill.repeat !== 'none' && t(`repeat.${bill.repeat}`)),
          onPress: () => openRecord(bill),
        };
  return (
    <CheckOffRow
      key={`${getOccurrenceKey(occurrence)}:${bill.updatedAt}`}
      {...rowProps}
      subtitleTone={dueDate < today ? 'danger' : undefined}
      value={formatter.formatMoney(amount)}
      onCheckOff={() => checkOff(getBillCompletion(occurrence), bill.name)}
    />
  );
}

/** Swipe right pays the occurrence and swipe left deletes its bill. */
export const SwipeableOwedRow = memoByValue(function SwipeableOwedRow({
  occurrence,
}: {
  occurrence: BillOccurrence;
}) {
  const { t } = useEnvironment();
  const checkOff = useCheckOff();
  const deleteRecord = useDeleteRecord();
  const { bill } = occurrence;
  return (
    <SwipeActions
      onComplete={() => checkOff(getBillCompletion(occurrence), bill.name)}
      onDelete={() => deleteRecord(bill, getBillDeletionText(t, bill))}
    >
      <OwedRow occurrence={occurrence} />
    </SwipeActions>
  );
});

/** A payment among those of every bill. It opens the bill. */
export const PaidRow = memoByValue(function PaidRow({
  occurrence: { bill, payment, amount },
}: {
  occurrence: PaidOccurrence;
}) {
  const { t, formatter } = useEnvironment();
  const openRecord = useOpenRecord();
  return (
    <Row
      area="money"
      icon="checkmark"
      title={bill.name}
      subtitle={t('money.bills.paidOn', { day: formatter.formatOnDay(payment.paidOn) })}
      value={formatter.formatMoney(amount)}
      onPress={() => openRecord(bill)}
    />
  );
});

/** A payment in its bill's history. It opens the payment's form. */
export function PaymentRow({ occurrence: { bill, payment, amount } }: { occurrence: PaidOccurrence }) {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const commit = useCommit();
  const title = formatter.formatCalendarDate(payment.dueDate);
  const markerProps = canReopenPayment(bill, payment)
    ? {
        leadingControl: (
          <CheckCircle
            accessibilityLabel={title}
            isChecked
            onChange={() => commit(reopenPayment(payment), t('money.bills.reopened'))}
          />
        ),
      }
    : ({ area: 'money', icon: 'checkmark' } as const);
  return (
    <Row
      {...markerProps}
      title={title}
      subtitle={
        payment.paidOn === payment.dueDate
          ? undefined
          : t('money.bills.paidOn', { day: formatter.formatOnDay(payment.paidOn) })
      }
      value={formatter.formatMoney(amount)}
      onPress={() => navigation.navigate('BillPaymentForm', { id: payment.id })}
    />
  );
}
