import type { AgendaItem } from '../../domain/agenda/agendaItem';
import { useCheckOff } from '../../hooks/useCommit';
import { useFormatter } from '../../hooks/useEnvironment';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { agendaIcons } from '../../theme/icons';
import { joinDetails } from '../../utils/text';
import { CallButton } from '../People/CallButton';
import { CheckOffRow } from '../UI/CheckOffRow';
import { memoByValue } from '../UI/memoByValue';
import { Row, type RowProps } from '../UI/Row';

export interface AgendaRowProps {
  item: AgendaItem;
  /** What the subtitle leads with: why the item needs attention, its date, or nothing. */
  emphasis?: 'attention' | 'date' | 'none';
}

export const AgendaRow = memoByValue(function AgendaRow({ item, emphasis = 'none' }: AgendaRowProps) {
  const formatter = useFormatter();
  const openDestination = useOpenDestination();
  const checkOff = useCheckOff();
  const { completion, phoneNumber, title } = item;
  const time = item.time ? formatter.formatTime(item.time) : undefined;
  const date = emphasis === 'date' && formatter.formatDate(item.date, 'weekdayShort');

  const rowProps: RowProps = {
    title,
    subtitle: emphasis === 'attention' ? item.attentionReason : joinDetails(date, item.subtitle),
    subtitleTone: emphasis === 'attention' && item.isOverdue ? 'danger' : undefined,
    detail: time,
    value: item.amount && formatter.formatMoney(item.amount),
    onPress: () => openDestination(item.destination),
    trailingControl: phoneNumber && emphasis === 'attention' && <CallButton phoneNumber={phoneNumber} />,
  };
  if (completion)
    return <CheckOffRow key={item.key} {...rowProps} onCheckOff={() => checkOff(completion, title)} />;
  return <Row {...rowProps} area={item.area} icon={agendaIcons[item.kind]} />;
});
