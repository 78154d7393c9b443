import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from '../ListRow';
import { WHITE } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={WHITE}
          trackColor={{ true: colors.success, false: colors.chartBarMuted }}
        />
      }
    />
  );
}
