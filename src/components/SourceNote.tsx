import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { LinkButton } from './LinkButton';
import { openLink } from './links';
import { Text } from './Text';

interface SourceNoteProps {
  message: string;
  linkLabel: string;
  url: string;
}

/** Credits a data source at the end of a screen. */
export function SourceNote({ message, linkLabel, url }: SourceNoteProps): ReactNode {
  return (
    <Column gap={8} align="center" style={styles.note}>
      <Text variant="caption" align="center">
        {message}
      </Text>
      <LinkButton label={linkLabel} onPress={() => openLink(url)} />
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 12, paddingVertical: 8 } });
