import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { EXPORT_FORMATS, type ExportFormat } from '../../state/logbookExport/sharing';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'book-open-page-variant-outline',
  flights: 'table-large',
  costs: 'currency-gbp',
};

interface FormatPickerProps {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {EXPORT_FORMATS.map((format) => (
        <Touchable
          key={format}
          role="radio"
          aria-checked={format === value}
          onPress={() => onChange(format)}
        >
          <ListRow
            icon={FORMAT_ICONS[format]}
            title={t(`logbookExport.formats.${format}.title`)}
            caption={t(`logbookExport.formats.${format}.caption`)}
            trailing={
              format === value ? (
                <Icon name="check-circle" />
              ) : (
                <Icon name="circle-outline" color="textSecondary" />
              )
            }
          />
        </Touchable>
      ))}
    </ListCard>
  );
}
