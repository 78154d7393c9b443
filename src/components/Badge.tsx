import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.pill },
});
