import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadius, space } from '../../theme/measurements';
import { skyGradients } from '../../theme/weather';

export function SkyPanel({ isDay, children }: { isDay: boolean; children: ReactNode }) {
  return (
    <LinearGradient
      colors={skyGradients[isDay ? 'day' : 'night']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.panel}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: cornerRadius.card, paddingHorizontal: space.lg, paddingVertical: 14, gap: space.sm },
});
