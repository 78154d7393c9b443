import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconIllustration } from './illustrations/IconIllustration';
import { Column } from './layout';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

type EmptyStateProps = { title: string; message: string; action?: ButtonProps } & (
  { icon: IconName } | { illustration: ReactNode }
);

/** Fills the place of content that is empty, not found, unavailable or behind a sign-in. */
export function EmptyState({ title, message, action, ...picture }: EmptyStateProps): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <Column gap={16}>
      <Column gap={6} align="center" style={isShort ? styles.compactContent : styles.content}>
        {'icon' in picture ? <IconIllustration icon={picture.icon} /> : picture.illustration}
        <Text
          role="heading"
          variant="subtitle"
          align="center"
          style={isShort ? styles.compactTitle : styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 24, paddingHorizontal: 16 },
  compactContent: { paddingTop: 4, paddingHorizontal: 4 },
  title: { marginTop: 8 },
  compactTitle: { fontSize: 24, lineHeight: 30 },
});
