import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Chips that wrap. Their touch targets already space the lines. */
export function ChipGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
