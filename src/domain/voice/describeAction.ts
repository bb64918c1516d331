import type { Localizer } from '../records/defineCollection';
import type { VoiceAction } from './actions';

/** One line for each value that was given, except the record that the action is about. */
export function listActionValues({ t, formatter }: Localizer, action: VoiceAction): string[] {
  const { formatNumber, formatDateRange } = formatter;
  return [
    'text' in action && t('voice.quotation', { text: action.text }),
    'contactType' in action && t(`people.interactions.${action.contactType}`),
    'startDate' in action && formatDateRange({ from: action.startDate, to: action.endDate }),
    'volume' in action && t('voice.values.volume', { value: formatNumber(action.volume, 2) }),
    'cost' in action && t('voice.values.cost', { value: formatNumber(action.cost, 2) }),
    'odometer' in action && t('voice.values.odometer', { value: formatNumber(action.odometer) }),
    'count' in action && t('voice.values.unread', { value: formatNumber(action.count) }),
  ].filter((line) => line !== false);
}
