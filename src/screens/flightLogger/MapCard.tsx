import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/layout';
import { radii } from '../../components/theme/metrics';

/** A rounded map that fills any spare height, with `badges` over its top edge. */
export function MapCard({
  badges,
  children,
}: {
  badges: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.card}>
      {children}
      <Row justify="space-between" style={styles.badges}>
        {badges}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 204, borderRadius: radii.summaryCard, overflow: 'hidden' },
  badges: { padding: 12 },
});
