import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPprAppearance } from './pprAppearance';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../utils/format/text';
import type { Ppr } from '../../utils/ppr/types';
import { describeUkTime } from '../../utils/time/dayLabels';

interface PprRowProps {
  ppr: Ppr;
  today: string;
  title: string;
  /** Follows the arrival time. */
  detail: string;
  onPress(): void;
}

export function PprRow({ ppr, today, title, detail, onPress }: PprRowProps): ReactNode {
  const { t } = useTranslation();
  const { tone, badgeIcon, label } = getPprAppearance(ppr, today);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row justify="space-between">
        <Text variant="numericValue">{title}</Text>
        <Badge tone={tone} icon={badgeIcon} label={label} />
      </Row>
      <Text variant="caption">{joinDetails(describeUkTime(ppr.eta), detail)}</Text>
      {ppr.operatorMessage !== '' && (
        <Text variant="caption" color="text" numberOfLines={2}>
          {t('ppr.quotedMessage', { message: ppr.operatorMessage })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: 3, paddingVertical: 13 } });
