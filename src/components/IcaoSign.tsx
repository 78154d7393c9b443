import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { CHOCK_YELLOW, NAVY } from './theme/colors';

/** An ICAO code drawn as a taxiway location sign. */
export function IcaoSign({ code }: { code: string }): ReactNode {
  return (
    <View style={styles.sign}>
      <View style={styles.outline}>
        <Text variant="numericValue" color="accent" style={styles.code}>
          {code}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { padding: 2, borderRadius: 6, backgroundColor: NAVY },
  outline: { paddingHorizontal: 4, borderRadius: 4, borderWidth: 1, borderColor: CHOCK_YELLOW },
  code: { fontSize: 14, lineHeight: 17, letterSpacing: 1 },
});
