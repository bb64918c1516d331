import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Person } from '../../domain/areas/people/commands';
import { describeLastContact, getContactStatus } from '../../domain/areas/people/contact';
import { INTERACTION_TYPES, type InteractionType } from '../../domain/areas/people/schema';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../hooks/useRuntime';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { Columns } from '../UI/Columns';
import { Icon } from '../UI/Icon';
import { Inline } from '../UI/Stack';
import { Tag } from '../UI/Tag';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { PersonAvatar } from './PersonAvatar';
import { interactionIcons } from './interactionIcons';
import { useLogInteraction } from './personActions';

function LastContactTag({ person }: { person: Person }) {
  const environment = useEnvironment();
  const { data: status } = useDataQuery(['contactStatus', person], (context) =>
    getContactStatus(context, person),
  );
  // A non-breaking space holds the tag's height while it loads.
  if (!status) return <Tag label={'\u00a0'} />;
  return (
    <Tag
      tone={status.overdueDayCount === null ? 'neutral' : 'warning'}
      label={describeLastContact(environment, status)}
    />
  );
}

function LogButton({ person, type }: { person: Person; type: InteractionType }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const logContact = useLogInteraction();
  const isLargeText = useIsLargeText();
  const label = t(`people.log.${type}`);

  const logAndConfirm = useDoubleTapGuard(async () => {
    if (await logContact(person, type)) haptics.playSuccess();
  });

  return (
    <Touchable aria-label={label} onPress={logAndConfirm} style={styles.fill}>
      <Card style={[styles.fill, styles.logButton, isLargeText && styles.wideLogButton]}>
        <Icon name={interactionIcons[type]} size={22} />
        <Typography variant="caption" weight="medium" isCentered>
          {label}
        </Typography>
      </Card>
    </Touchable>
  );
}

/** The top of a person's screen: who they are, the last contact, and one tap to log another. */
export function PersonProfile({ person }: { person: Person }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.identity}>
        <PersonAvatar name={person.name} size="large" />
        <Typography role="heading" variant="title" weight="bold" isCentered selectable>
          {person.name}
        </Typography>
        <Inline style={styles.tags}>
          {person.isFamily && <Tag label={t('people.family')} />}
          <LastContactTag person={person} />
        </Inline>
      </View>
      <Columns>
        {INTERACTION_TYPES.map((type) => (
          <LogButton key={type} person={person} type={type} />
        ))}
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  tags: { justifyContent: 'center', rowGap: space.xs },
  fill: { flexGrow: 1 },
  logButton: { alignItems: 'center', gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.xs },
  wideLogButton: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
});
