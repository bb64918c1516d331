import { useTranslation } from 'react-i18next';

import type { ActionType } from '../../domain/voice/actions';
import { Footnote } from '../UI/Footnote';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { ACTION_ICONS } from './actionIcons';

/** The App Shortcuts of modules/mirador-voice. The system allows ten. */
const SPOKEN_ACTIONS = [
  'capture',
  'finishTask',
  'logRoutine',
  'logContact',
  'listReconnects',
  'logFuel',
  'addPackingItem',
  'checkCountdown',
  'markDeliveryArrived',
  'listHealthRecords',
] as const satisfies ActionType[];

const OTHER_ACTIONS: ActionType[] = [
  'createNote',
  'appendToNote',
  'createTrip',
  'addTripTodo',
  'logService',
  'updateMileage',
  'setUnreadMailCount',
];

export function SiriActions() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('voice.settings.phrases')}>
        <RowGroup>
          {SPOKEN_ACTIONS.map((type) => (
            <Row
              key={type}
              {...ACTION_ICONS[type]}
              title={t('voice.quotation', { text: t(`voice.phrases.${type}`) })}
            />
          ))}
        </RowGroup>
        <Footnote>{t('voice.settings.phrasesFootnote')}</Footnote>
      </Section>
      <Section title={t('voice.settings.otherActions')}>
        <RowGroup>
          {OTHER_ACTIONS.map((type) => (
            <Row key={type} {...ACTION_ICONS[type]} title={t(`voice.actions.${type}`)} />
          ))}
        </RowGroup>
        <Footnote>{t('voice.settings.otherActionsFootnote')}</Footnote>
      </Section>
    </>
  );
}
