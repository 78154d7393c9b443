import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/layout';
import { radii } from '../../components/theme/metrics';
import { useIsShortScreen } from '../../components/useIsShortScreen';

/** A rounded map that fills any spare height, with `badges` over its top edge. */
export function MapCard({
  badges,
  children,
}: {
  badges: ReactNode;
  children: ReactNode;
}): ReactNode {
  const minHeight = useIsShortScreen() ? 168 : 204;
  return (
    <View style={[styles.card, { minHeight }]}>
      {children}
      <Row justify="space-between" style={styles.badges}>
        {badges}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.summaryCard, overflow: 'hidden' },
  badges: { padding: 12 },
});
