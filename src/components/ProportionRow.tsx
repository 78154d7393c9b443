import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ProportionRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  value: string;
  /** The share of the whole, from 0 to 1. */
  fraction: number;
  onPress(): void;
}

/** A row of a ListCard that draws its value as a share of a whole. */
export function ProportionRow({
  title,
  caption,
  icon,
  value,
  fraction,
  onPress,
}: ProportionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={[title, value, caption].filter(Boolean).join(' ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} />}
      <Column flex={1} gap={6}>
        <Row justify="space-between">
          <Row flex={1} align="baseline" isWrapping style={styles.labels}>
            <Text variant="bodyMedium">{title}</Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </Row>
          <Text variant="bodyMedium">{value}</Text>
        </Row>
        <ProgressBar fraction={fraction} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { rowGap: 0 },
});
