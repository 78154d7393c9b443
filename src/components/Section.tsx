import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LinkButtonProps;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <Row isWrapping gap={4} justify="space-between" style={styles.header}>
      <Text variant="sectionLabel" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {action && <LinkButton {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={8}>
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 4 },
  title: { marginRight: 4 },
});
