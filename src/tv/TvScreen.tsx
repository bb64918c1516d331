import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { tvSafeArea, tvSpace } from '../theme/tv';

export function TvScreen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, gap: tvSpace.lg, ...tvSafeArea, backgroundColor: palette.background },
}));
