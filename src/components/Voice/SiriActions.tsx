import { useTranslation } from 'react-i18next';

import type { AreaKey } from '../../domain/areas/areaKeys';
import type { ActionType } from '../../domain/voice/actions';
import { Footnote } from '../UI/Footnote';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';

/** The App Shortcuts of modules/mirador-voice. The system allows ten. */
const SPOKEN_ACTIONS = [
  ['capture', 'notes'],
  ['finishTask', 'tasks'],
  ['logRoutine', 'routines'],
  ['logContact', 'people'],
  ['listReconnects', 'people'],
  ['logFuel', 'garage'],
  ['addPackingItem', 'travel'],
  ['checkCountdown', 'countdowns'],
  ['markDeliveryArrived', 'deliveries'],
  ['listHealthRecords', 'health'],
] as const satisfies [ActionType, AreaKey][];

const OTHER_ACTIONS: [ActionType, AreaKey][] = [
  ['createNote', 'notes'],
  ['appendToNote', 'notes'],
  ['createTrip', 'travel'],
  ['addTripTodo', 'travel'],
  ['logService', 'garage'],
  ['updateMileage', 'garage'],
  ['setUnreadMailCount', 'email'],
];

export function SiriActions() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('voice.settings.phrases')}>
        <RowGroup>
          {SPOKEN_ACTIONS.map(([type, area]) => (
            <Row
              key={type}
              area={area}
              icon={type === 'capture' ? 'add' : undefined}
              title={`“${t(`voice.phrases.${type}`)}”`}
            />
          ))}
        </RowGroup>
        <Footnote>{t('voice.settings.phrasesFootnote')}</Footnote>
      </Section>
      <Section title={t('voice.settings.otherActions')}>
        <RowGroup>
          {OTHER_ACTIONS.map(([type, area]) => (
            <Row key={type} area={area} title={t(`voice.actions.${type}`)} />
          ))}
        </RowGroup>
        <Footnote>{t('voice.settings.otherActionsFootnote')}</Footnote>
      </Section>
    </>
  );
}
