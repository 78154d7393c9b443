import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChipGrid } from '../../components/ChipGrid';
import { Column } from '../../components/layout';
import { SectionHeader } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { t } from '../../utils/i18n';
import {
  type FieldCategory,
  HEADINGS_BY_CATEGORY,
  type ImportField,
} from '../../utils/logbookImport/headings';

const CATEGORIES = Object.entries(HEADINGS_BY_CATEGORY).map(([name, headings]) => ({
  name: name as FieldCategory,
  fields: Object.keys(headings) as ImportField[],
}));

interface FieldSheetProps {
  heading: string;
  value: ImportField | null;
  onSelect(field: ImportField | null): void;
  onClose(): void;
}

export function getFieldLabel(field: ImportField | null): string {
  return t(field ? `logbookImport.fields.${field}` : 'logbookImport.columns.unmatched');
}

/** Chooses the field that the column under `heading` holds. */
export function FieldSheet({ heading, value, onSelect, onClose }: FieldSheetProps): ReactNode {
  const renderChip = (field: ImportField | null): ReactNode => (
    <Chip
      key={field}
      label={getFieldLabel(field)}
      isSelected={field === value}
      onPress={() => {
        onClose();
        onSelect(field);
      }}
    />
  );
  return (
    <Sheet title={t('logbookImport.columns.question', { heading })} onClose={onClose}>
      <ChipGrid>{renderChip(null)}</ChipGrid>
      {CATEGORIES.map(({ name, fields }) => (
        <Column key={name} gap={4}>
          <SectionHeader title={t(`logbookImport.categories.${name}`)} />
          <ChipGrid>{fields.map(renderChip)}</ChipGrid>
        </Column>
      ))}
    </Sheet>
  );
}
