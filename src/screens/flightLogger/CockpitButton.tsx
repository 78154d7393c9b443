import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/layout';
import { CARD_GAP, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useToastClearance } from '../../components/toast';

const HEIGHT = 64;

/** The Fly tab's main action, pinned low and enlarged for use in a cockpit. */
export function CockpitButton(props: ButtonProps): ReactNode {
  useToastClearance(HEIGHT);
  return (
    <Row align="stretch" style={styles.container}>
      <Button {...props} flex={1} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: HEIGHT, marginHorizontal: SCREEN_MARGIN, marginVertical: CARD_GAP },
});
