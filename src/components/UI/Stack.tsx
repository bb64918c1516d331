import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme/measurements';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children in a column with even spacing. */
export function Stack({ gap = 'md', style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Children in a row that wraps when the text is large or the screen narrow. */
export function Inline({ gap = 'sm', style, ...props }: StackProps) {
  return <View {...props} style={[styles.inline, { columnGap: space[gap], rowGap: space.xs }, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
