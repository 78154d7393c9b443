import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { type Tone, TONE_COLORS } from '../../components/theme/colors';
import { radii } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { type AirfieldDetails, hasSameValue } from '../../utils/airfieldEditing/details';
import { describeDetail, type ShownDetailName } from '../../utils/contributions/labels';
import { UNKNOWN_VALUE } from '../../utils/format/text';

interface ValueColumnProps {
  label: string;
  tone: Tone;
  lines: string[];
  emptyText: string;
}

function ValueColumn({ label, tone, lines, emptyText }: ValueColumnProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      role="group"
      aria-label={label}
      flex={1}
      gap={4}
      style={[styles.column, { backgroundColor: colors[background] }]}
    >
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
      {lines.length === 0 && <Text color="textSecondary">{emptyText}</Text>}
      {lines.map((line, index) => (
        <Text key={index} selectable variant="bodyMedium">
          {line}
        </Text>
      ))}
    </Column>
  );
}

interface ChangeCardProps {
  name: ShownDetailName;
  /** The values when the correction was sent. */
  previousValues: AirfieldDetails;
  /** The values now, which only a moderator receives. */
  currentValues?: AirfieldDetails;
  changes: AirfieldDetails;
}

/** One field's old and new values side by side. The entries that a list keeps are only counted. */
export function ChangeCard({
  name,
  previousValues,
  currentValues,
  changes,
}: ChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const oldLines = describeDetail(name, currentValues ?? previousValues);
  const newLines = describeDetail(name, changes);
  const isList = Array.isArray(changes[name]);
  const keptLines = isList ? oldLines.filter((line) => newLines.includes(line)) : [];
  const isChanged = (line: string): boolean => !keptLines.includes(line);
  const notSet = t('contributions.detail.notSet');
  const emptyText = keptLines.length > 0 ? UNKNOWN_VALUE : notSet;
  return (
    <Card gap={8}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{t(`airfieldEditing.fields.${name}`)}</Text>
        {keptLines.length > 0 && (
          <Text variant="caption">
            {t('contributions.detail.unchangedCount', { count: keptLines.length })}
          </Text>
        )}
      </Row>
      <Row align="stretch">
        <ValueColumn
          label={t(currentValues ? 'contributions.detail.now' : 'contributions.detail.before')}
          tone="neutral"
          lines={oldLines.filter(isChanged)}
          emptyText={emptyText}
        />
        <ValueColumn
          label={t('contributions.detail.suggested')}
          tone="success"
          lines={newLines.filter(isChanged)}
          emptyText={emptyText}
        />
      </Row>
      {currentValues && !hasSameValue(name, previousValues, currentValues) && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('contributions.review.changedTitle')}
          message={t('contributions.review.changedMessage', {
            value: describeDetail(name, previousValues).join(', ') || notSet,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ column: { padding: 10, borderRadius: radii.tile } });
