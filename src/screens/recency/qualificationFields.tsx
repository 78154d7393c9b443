import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipGrid } from '../../components/ChipGrid';
import { DateField } from '../../components/forms/DateField';
import { SelectRow } from '../../components/forms/SelectRow';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TextField } from '../../components/forms/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../state/clock';
import {
  isExpiryRequired,
  MAX_NAME_LENGTH,
  type QualificationFormValues,
} from '../../utils/recency/qualificationForm';
import { LICENCE_TYPES, type LicenceType, RATED_CLASSES } from '../../utils/recency/qualifications';

interface FieldsProps {
  control: Control<QualificationFormValues, unknown, QualificationFormValues>;
}

export function LicenceFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const typeField = useController({ control, name: 'licenceType' }).field;
  const issueDateField = useController({ control, name: 'issueDate' }).field;
  return (
    <>
      <SegmentedControl
        options={LICENCE_TYPES.map((value) => ({ value, label: t(`recency.licences.${value}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value !== 'student' && (
        <ListCard>
          <DateField
            label={t('recency.form.issueDate')}
            maxDate={today}
            value={issueDateField.value}
            onChange={issueDateField.onChange}
            onClear={() => issueDateField.onChange(null)}
          />
        </ListCard>
      )}
      {typeField.value === 'lapl' && (
        <Banner icon="information-outline" message={t('recency.form.issueDateHint')} />
      )}
    </>
  );
}

export function DocumentFields({
  control,
  licenceType,
}: FieldsProps & { licenceType: LicenceType | null }): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  const nameField = useController({ control, name: 'name' }).field;
  const classField = useController({ control, name: 'aircraftClass' }).field;
  const reminderField = useController({ control, name: 'isReminderEnabled' }).field;
  const { field: expiryField, fieldState: expiryState } = useController({
    control,
    name: 'expiryDate',
  });
  const isNamed = kind === 'medical' || kind === 'otherRating';
  return (
    <>
      {isNamed && (
        <ChipGrid>
          {t(`recency.form.suggestions.${kind}`, { returnObjects: true }).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === nameField.value}
              onPress={() => nameField.onChange(name)}
            />
          ))}
        </ChipGrid>
      )}
      <ListCard>
        {isNamed ? (
          <TextField
            control={control}
            name="name"
            label={t('recency.form.name')}
            placeholder={t('recency.form.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
          />
        ) : (
          <SelectRow
            title={t('aircraft.class')}
            options={RATED_CLASSES.map((value) => ({
              value,
              label: t(`aircraft.classes.${value}`),
            }))}
            value={classField.value}
            onChange={classField.onChange}
          />
        )}
        <DateField
          label={t(
            isExpiryRequired(kind, licenceType)
              ? 'recency.form.expiryDate'
              : 'recency.form.optionalExpiryDate',
          )}
          value={expiryField.value}
          errorMessage={expiryState.error?.message}
          onChange={expiryField.onChange}
          onClear={
            isExpiryRequired(kind, licenceType) ? undefined : () => expiryField.onChange(null)
          }
        />
        {expiryField.value !== null && (
          <SwitchRow
            title={t('recency.form.remind')}
            caption={t('recency.form.remindCaption')}
            value={reminderField.value}
            onChange={reminderField.onChange}
          />
        )}
      </ListCard>
    </>
  );
}
