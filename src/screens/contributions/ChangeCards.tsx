import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { type Tone, TONE_COLORS } from '../../components/theme/colors';
import { radii } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import type { AirfieldDetails } from '../../utils/airfieldEditing/details';
import {
  type ChangedEntry,
  describeDetail,
  listChangedEntries,
  listDetailNames,
  type DisplayedDetailName,
} from '../../utils/contributions/labels';
import { UNKNOWN_VALUE } from '../../utils/format/text';

function EntryLines({ text, attributes, changedAttributes }: ChangedEntry): ReactNode {
  return (
    <Column>
      <Text selectable variant="bodyMedium">
        {text}
      </Text>
      {attributes.map((attribute) => (
        <Text
          key={attribute}
          variant={changedAttributes.includes(attribute) ? 'bodyStrong' : 'caption'}
        >
          {attribute}
        </Text>
      ))}
    </Column>
  );
}

interface ValueColumnProps {
  label: string;
  tone: Tone;
  entries: ChangedEntry[];
  emptyText: string;
}

function ValueColumn({ label, tone, entries, emptyText }: ValueColumnProps): ReactNode {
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
      {entries.length === 0 && <Text color="textSecondary">{emptyText}</Text>}
      {entries.map((entry, index) => (
        <EntryLines key={index} {...entry} />
      ))}
    </Column>
  );
}

interface Comparison {
  oldLabel: string;
  oldValues: AirfieldDetails;
  newLabel: string;
  newValues: AirfieldDetails;
}

/** One field's old and new values side by side. Unchanged entries are only counted. */
function ChangeCard({
  name,
  oldLabel,
  oldValues,
  newLabel,
  newValues,
}: Comparison & { name: DisplayedDetailName }): ReactNode {
  const { t } = useTranslation();
  const oldEntries = describeDetail(name, oldValues);
  const newEntries = describeDetail(name, newValues);
  const removedEntries = listChangedEntries(oldEntries, newEntries);
  const keptCount = oldEntries.length - removedEntries.length;
  const emptyText = keptCount > 0 ? UNKNOWN_VALUE : t('contributions.detail.notSet');
  return (
    <Card gap={8}>
      <Row justify="space-between">
        <Text variant="bodyStrong">{t(`airfieldEditing.fields.${name}`)}</Text>
        {keptCount > 0 && (
          <Text variant="caption">
            {t('contributions.detail.unchangedCount', { count: keptCount })}
          </Text>
        )}
      </Row>
      <Row align="stretch">
        <ValueColumn
          label={oldLabel}
          tone="neutral"
          entries={removedEntries}
          emptyText={emptyText}
        />
        <ValueColumn
          label={newLabel}
          tone="success"
          entries={listChangedEntries(newEntries, oldEntries)}
          emptyText={emptyText}
        />
      </Row>
    </Card>
  );
}

/** One card for each field of `newValues`. */
export function ChangeCards(comparison: Comparison): ReactNode {
  return listDetailNames(comparison.newValues).map((name) => (
    <ChangeCard key={name} name={name} {...comparison} />
  ));
}

const styles = StyleSheet.create({ column: { padding: 10, borderRadius: radii.tile } });
