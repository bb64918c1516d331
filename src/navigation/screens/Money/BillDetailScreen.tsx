import { useNavigation } from '@react-navigation/native';

import {
  getBillDeletionText,
  getOccurrenceKey,
  OwedRow,
  PaymentRow,
} from '../../../components/Money/BillRows';
import { PaymentChart } from '../../../components/Money/PaymentChart';
import { AdvanceButton } from '../../../components/Records/AdvanceButton';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Card } from '../../../components/UI/Card';
import { Figure } from '../../../components/UI/Figure';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import {
  getBillCompletion,
  type Bill,
  type BillOccurrence,
  type PaidOccurrence,
} from '../../../domain/areas/money/billOccurrences';
import {
  describeBillAttention,
  listBillOccurrences,
  listPaymentHistory,
} from '../../../domain/areas/money/billQueries';
import { useCollapsedList } from '../../../hooks/useCollapsedList';
import { useCheckOff } from '../../../hooks/useCommit';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

function StatusTag({ occurrence }: { occurrence: BillOccurrence | undefined }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  if (!occurrence) return <Tag tone="success" label={t('money.bills.paid')} />;
  const { attentionReason, isOverdue } = describeBillAttention(environment, occurrence.dueDate);
  if (attentionReason) return <Tag tone={isOverdue ? 'danger' : 'warning'} label={attentionReason} />;
  return <Tag label={t('money.bills.billDue', { day: formatter.formatOnDay(occurrence.dueDate) })} />;
}

function BillSummary({ bill, occurrences }: { bill: Bill; occurrences: BillOccurrence[] }) {
  const { t, formatter } = useEnvironment();
  const checkOff = useCheckOff();
  const [oldest] = occurrences;
  return (
    <>
      <Card>
        <Figure
          size="display"
          label={t(`money.bills.repeat.${bill.repeat}`)}
          value={formatter.formatMoney(bill)}
        />
        <Inline>
          <StatusTag occurrence={oldest} />
        </Inline>
      </Card>
      {oldest && occurrences.length === 1 && (
        <AdvanceButton
          label={t('money.bills.markPaid')}
          icon="checkmark"
          onPress={() => checkOff(getBillCompletion(oldest), bill.name)}
        />
      )}
      <NotesCard text={bill.notes} />
    </>
  );
}

export function BillDetailScreen({ record: bill }: DetailProps<'bill'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const owedQuery = useDataQuery(['money', 'owed', bill.id], (context) =>
    listBillOccurrences(context, bill.id),
  );
  const historyQuery = usePagedQuery(['money', 'payments', bill.id], (context, page) =>
    listPaymentHistory(context, page, bill.id),
  );
  const { onEndReached, ...historySection } = useCollapsedList(historyQuery);

  return (
    <Page
      title={bill.name}
      actions={<EditButton onPress={() => navigation.navigate('BillForm', { id: bill.id })} />}
    >
      <QueryContent query={owedQuery}>
        {(occurrences) => (
          <QueryContent query={historyQuery}>
            {(history) => (
              <RecordList<BillOccurrence | PaidOccurrence>
                header={
                  <>
                    <BillSummary bill={bill} occurrences={occurrences} />
                    <PaymentChart bill={bill} history={history} />
                  </>
                }
                sections={[
                  {
                    key: 'owed',
                    title: t('money.bills.unpaid'),
                    items: occurrences.length > 1 ? occurrences : [],
                  },
                  { key: 'paid', title: t('money.bills.payments'), ...historySection },
                ]}
                getKey={getOccurrenceKey}
                renderItem={(occurrence) =>
                  'payment' in occurrence ? (
                    <PaymentRow occurrence={occurrence} />
                  ) : (
                    <OwedRow occurrence={occurrence} variant="date" />
                  )
                }
                footer={<DeleteButton record={bill} {...getBillDeletionText(t, bill)} />}
                onEndReached={onEndReached}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Page>
  );
}
