import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const BLOCK_DURATION_MS = 300;

/**
 * Covers its parent for `BLOCK_DURATION_MS` after it mounts. Mount it with content that replaces a pressed
 * button, so that the second tap of a double tap does not reach the control that is now under the finger.
 */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  // Without `collapsable={false}`, the renderer drops a view that draws nothing.
  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
