import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column flex={1}>
        <Text variant={icon || leading ? 'bodyStrong' : 'bodyMedium'}>{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      {value ? (
        <Text align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 12 },
  value: { maxWidth: '60%' },
});
