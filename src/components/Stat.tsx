import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FigureProps {
  value: string;
  unit?: string;
  size?: 'numericValue' | 'title' | 'display';
}

/** A number in the signage font, followed by its unit in small type. */
export function Figure({ value, unit, size = 'numericValue' }: FigureProps): ReactNode {
  return (
    <Text variant={size} numberOfLines={1}>
      {value}
      {unit ? <Text variant="caption"> {unit}</Text> : null}
    </Text>
  );
}

interface StatProps extends FigureProps {
  label: string;
  onPress?(): void;
  /** The default shares a row's spare width. In a column, Yoga would stretch the height instead. */
  flexGrow?: number;
}

export function Stat({ label, onPress, flexGrow = 1, ...figure }: StatProps): ReactNode {
  const accessibilityLabel = [label, figure.value, figure.unit].filter(Boolean).join(' ');
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <Figure {...figure} />
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={{ flexGrow }}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={{ flexGrow }}>
      {content}
    </View>
  );
}

/** Stats side by side. They wrap on a narrow phone or with large text. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping align="flex-start" gap={4}>
      {children}
    </Row>
  );
}
