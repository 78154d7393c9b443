import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, type LayoutProps } from './layout';
import { CARD_GAP, CARD_PADDING, radii } from './theme/metrics';
import { inverseTheme, ThemeContext, useTheme } from './theme/theme';

export function Card({ gap = CARD_GAP, style, ...props }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap={gap}
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

/** The navy card that leads a screen. Its children get the inverse colours. */
export function SummaryCard({ children, style, ...props }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card
      style={[styles.summaryCard, { backgroundColor: colors.surfaceInverse }, style]}
      {...props}
    >
      <ThemeContext value={inverseTheme}>{children}</ThemeContext>
    </Card>
  );
}

/** Puts a divider between each two direct children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card of rows, such as ListRows or form fields. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={styles.listCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its slice of a ListCard. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  return (
    <Card
      gap={0}
      style={[styles.listCard, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: radii.card },
  summaryCard: { borderRadius: radii.summaryCard },
  listCard: { paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
