import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldSheet, getFieldLabel } from './FieldSheet';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { setColumnField, useImportDraft } from '../../state/logbookImport/importDraft';
import { joinDetails } from '../../utils/format/text';
import { getFullHeading } from '../../utils/logbookImport/columnMatching';
import { findMissingGroup } from '../../utils/logbookImport/fieldGroups';
import type { ImportField } from '../../utils/logbookImport/headings';
import type { ScreenProps } from '../navigation/types';

const VISIBLE_SAMPLE_COUNT = 3;

interface ColumnRowProps {
  heading: string;
  sampleValues: string[];
  field: ImportField | null;
  onChange(field: ImportField | null): void;
}

function ColumnRow({ heading, sampleValues, field, onChange }: ColumnRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails(...[...new Set(sampleValues)].slice(0, VISIBLE_SAMPLE_COUNT))}
          </Text>
        </Column>
        <Badge label={getFieldLabel(field)} tone={field ? 'success' : 'neutral'} />
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {isOpen && (
        <FieldSheet
          heading={heading}
          value={field}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ImportColumnsScreen({ navigation }: ScreenProps<'ImportColumns'>): ReactNode {
  const { t } = useTranslation();
  const draft = useImportDraft();
  if (!draft) return null;
  const { fields } = draft.suggestion.choices;
  const missingGroup = findMissingGroup(fields);
  return (
    <Screen
      title={t('logbookImport.columns.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {missingGroup && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={t(`logbookImport.columns.missing.${missingGroup}`)}
        />
      )}
      <Section title={t('logbookImport.columns.source')} detail={t('logbookImport.columns.target')}>
        <ListCard>
          {draft.file.columns.map(
            (column, index) =>
              column.sampleValues.length > 0 && (
                <ColumnRow
                  key={index}
                  heading={
                    getFullHeading(column) ||
                    t('logbookImport.columns.unnamed', { number: index + 1 })
                  }
                  sampleValues={column.sampleValues}
                  field={fields[index] ?? null}
                  onChange={(field) => setColumnField(draft, index, field)}
                />
              ),
          )}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 11 },
});
