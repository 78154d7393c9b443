import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface StepperRowProps {
  label: string;
  caption?: string;
  value: number;
  min?: number;
  max?: number;
  onChange(value: number): void;
}

export function StepperRow({
  label,
  caption,
  value,
  min = 0,
  max = 99,
  onChange,
}: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} gap={4} style={{ paddingVertical: 7 }}>
      <Column flex={1}>
        <Text variant="bodyMedium">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      <IconButton
        variant="tile"
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="numericValue" align="center" style={{ minWidth: 32 }}>
        {value}
      </Text>
      <IconButton
        variant="tile"
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
