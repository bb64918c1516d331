import { joinDetails } from '../../utils/text';
import type { Localizer } from '../records/defineCollection';
import type { VoiceAction } from './actions';

function listValues({ t, formatter }: Localizer, action: VoiceAction): (string | false)[] {
  const { formatNumber, formatDateRange } = formatter;
  return [
    'target' in action && action.target.title,
    'text' in action && `“${action.text}”`,
    'contactType' in action && t(`people.interactions.${action.contactType}`),
    'startDate' in action && formatDateRange({ from: action.startDate, to: action.endDate }),
    'volume' in action && t('voice.values.volume', { value: formatNumber(action.volume, 2) }),
    'cost' in action && t('voice.values.cost', { value: formatNumber(action.cost, 2) }),
    'odometer' in action && t('voice.values.odometer', { value: formatNumber(action.odometer) }),
    'count' in action && t('voice.values.unread', { value: formatNumber(action.count) }),
  ];
}

/** The action's name, and every value that was given. */
export function describeVoiceAction(localizer: Localizer, action: VoiceAction) {
  return {
    title: localizer.t(`voice.actions.${action.type}`),
    details: joinDetails(...listValues(localizer, action)),
  };
}
