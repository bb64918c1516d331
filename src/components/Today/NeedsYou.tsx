import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaItem } from '../../domain/agenda/agendaItem';
import { AgendaRow } from '../Agenda/AgendaRow';
import { Card } from '../UI/Card';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Section } from '../UI/Section';
import { Skeleton } from '../UI/Skeleton';

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 20;

export interface NeedsYouProps {
  /** Undefined while loading. */
  items: readonly AgendaItem[] | undefined;
  /** On the longer horizons it starts as one row, so that the timeline is in view. */
  isCollapsed: boolean;
}

export function NeedsYou({ items, isCollapsed }: NeedsYouProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(isCollapsed ? 0 : INITIAL_ROW_COUNT);
  const showMoreRows = () => setRowCount(rowCount + ROW_COUNT_STEP);

  if (rowCount === 0) {
    if (!items?.length) return null;
    return (
      <RowGroup>
        <Row
          icon="alert-circle-outline"
          title={t('today.needsYou')}
          value={String(items.length)}
          hasChevron
          onPress={showMoreRows}
        />
      </RowGroup>
    );
  }
  if (!items) {
    return (
      <Section title={t('today.needsYou')}>
        <Card>
          <Skeleton variant="inline" />
        </Card>
      </Section>
    );
  }
  return (
    <Section title={t('today.needsYou')} detail={items.length > 0 ? String(items.length) : undefined}>
      <RowGroup testID="needs-you">
        {items.length === 0 && (
          <Row
            icon="checkmark-done-outline"
            title={t('today.allClear')}
            subtitle={t('today.allClearDetail')}
          />
        )}
        {items.slice(0, rowCount).map((item) => (
          <AgendaRow key={item.key} item={item} emphasis="attention" />
        ))}
        {items.length > rowCount && (
          <Row
            icon="ellipsis-horizontal"
            title={t('common.moreCount', { count: items.length - rowCount })}
            titleTone="secondaryText"
            onPress={showMoreRows}
          />
        )}
      </RowGroup>
    </Section>
  );
}
