import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { space } from '../../theme/measurements';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface ExplanationRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A row whose text is never cut off, unlike the subtitle of `Row`. */
export function ExplanationRow({ icon, title, text }: ExplanationRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <Typography numberOfLines={3}>{title}</Typography>
        <Typography variant="caption" tone="secondaryText">
          {text}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  text: { flex: 1 },
});
