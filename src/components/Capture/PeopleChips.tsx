import { useTranslation } from 'react-i18next';

import { findNextAnnualDate, formatAnnualDate } from '../../domain/areas/people/annualDate';
import { INTERACTION_TYPES } from '../../domain/areas/people/schema';
import { listNameWords } from '../../domain/capture/knownRecords';
import { splitLocalDate } from '../../domain/dates/localDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { Chip } from '../UI/Chip';
import type { EntryChipsProps } from './entryChipsProps';
import { DateChip, OptionChip, RecordChip, TextChip } from './ValueChips';

interface PersonLinkProps extends Pick<EntryChipsProps<'person'>, 'known'> {
  entry: { personId: string | null; name: string };
  isRemovable?: boolean;
  onChange(changes: { personId?: string | null; name?: string }): void;
}

const MAX_NAMESAKE_COUNT = 3;

/** The existing person, or the name of the new one beside any namesakes to add to instead. */
function PersonLink({ entry, known, isRemovable, onChange }: PersonLinkProps) {
  const { t } = useTranslation();
  if (entry.personId !== null) {
    return (
      <RecordChip
        label={t('capture.fields.person')}
        icon="person-outline"
        records={known.people}
        value={entry.personId}
        onChange={(personId) => onChange({ personId })}
        onRemove={isRemovable ? () => onChange({ personId: null }) : undefined}
      />
    );
  }
  const namesakes = known.peopleByFirstWord.get(listNameWords(entry.name).join(' ')) ?? [];
  return (
    <>
      <TextChip
        label={t('capture.fields.name')}
        icon="person-add-outline"
        value={entry.name}
        text={entry.name && t('capture.newRecord', { name: entry.name })}
        onChange={(name) => onChange({ name })}
      />
      {namesakes.slice(0, MAX_NAMESAKE_COUNT).map(({ id, name }) => (
        <Chip
          key={id}
          label={t('capture.addToPerson', { name })}
          onPress={() => onChange({ personId: id })}
        />
      ))}
    </>
  );
}

export function PersonChips(props: EntryChipsProps<'person'>) {
  const { t, today, formatter } = useEnvironment();
  const { entry, onChange } = props;
  const { birthday } = entry;
  return (
    <>
      <PersonLink {...props} isRemovable />
      {birthday && (
        <DateChip
          label={t('capture.fields.birthday')}
          icon="gift-outline"
          value={findNextAnnualDate(birthday, today)}
          text={formatAnnualDate(formatter, birthday)}
          onChange={(date) => onChange({ birthday: { ...splitLocalDate(date), year: birthday.year } })}
          onRemove={() => onChange({ birthday: null })}
        />
      )}
      {entry.phone !== '' && (
        <TextChip
          label={t('capture.fields.phone')}
          icon="call-outline"
          value={entry.phone}
          onChange={(phone) => onChange({ phone })}
          onRemove={() => onChange({ phone: '' })}
        />
      )}
    </>
  );
}

export function InteractionChips(props: EntryChipsProps<'interaction'>) {
  const { t } = useTranslation();
  const { entry, onChange } = props;
  return (
    <>
      <PersonLink {...props} />
      <OptionChip
        label={t('capture.fields.interactionType')}
        icon="chatbubbles-outline"
        options={INTERACTION_TYPES}
        value={entry.type}
        getLabel={(type) => t(`capture.interactionTypes.${type}`)}
        onChange={(type) => onChange({ type })}
      />
      <DateChip label={t('capture.fields.date')} value={entry.date} onChange={(date) => onChange({ date })} />
    </>
  );
}
