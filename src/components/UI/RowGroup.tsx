import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '../../theme/measurements';
import { createStyleHook } from '../../theme/theme';
import { Card } from './Card';

export function RowSeparator() {
  return <View style={useStyles().separator} />;
}

/** A short, fixed set of rows in one card. A list that grows uses `RecordList`. */
export function RowGroup({ children, testID }: { children: ReactNode; testID?: string }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card testID={testID} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  separator: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.separator },
}));
