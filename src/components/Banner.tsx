import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LinkButtonProps;
}

export function Banner({ title, message, tone = 'neutral', icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Column flex={1} accessible role={tone === 'danger' ? 'alert' : undefined}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: radii.button },
});
