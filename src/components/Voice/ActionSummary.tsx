import { StyleSheet, View } from 'react-native';

import type { VoiceAction } from '../../domain/voice/actions';
import { listActionValues } from '../../domain/voice/describeAction';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { IconTile } from '../UI/IconTile';
import { Typography } from '../UI/Typography';
import { ACTION_ICONS } from './actionIcons';

export interface ActionSummaryProps {
  action: VoiceAction;
  /** Quiet text under the action's name, such as when it was spoken. */
  caption?: string;
}

/** The action's name, and every value that was given. */
export function ActionSummary({ action, caption }: ActionSummaryProps) {
  const localizer = useEnvironment();
  return (
    <>
      <View style={styles.heading}>
        <IconTile {...ACTION_ICONS[action.type]} />
        <View style={styles.title}>
          <Typography weight="semibold">{localizer.t(`voice.actions.${action.type}`)}</Typography>
          {caption ? (
            <Typography variant="caption" tone="secondaryText">
              {caption}
            </Typography>
          ) : null}
        </View>
      </View>
      <View>
        {'target' in action && <Typography selectable>{action.target.title}</Typography>}
        {listActionValues(localizer, action).map((line) => (
          <Typography key={line} tone={'target' in action ? 'secondaryText' : undefined} selectable>
            {line}
          </Typography>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
