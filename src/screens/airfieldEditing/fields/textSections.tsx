import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailField } from './DetailField';
import { PositionField } from './PositionField';
import { ListCard } from '../../../components/Card';
import { SelectField } from '../../../components/forms/choiceFields';
import { FieldRow } from '../../../components/forms/FieldRow';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';

export function NameFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <DetailField name="name" placeholder={t('airfieldEditing.placeholders.name')} />
      <DetailField name="town" placeholder={t('airfieldEditing.placeholders.town')} />
      <FieldRow>
        <DetailField name="icao" />
        <DetailField name="elevationFt" suffix="ft" />
      </FieldRow>
    </ListCard>
  );
}

export function IdentityFields(): ReactNode {
  return (
    <>
      <NameFields />
      <PositionField />
    </>
  );
}

export function BriefingFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  return (
    <>
      <ListCard>
        <SelectField
          control={control}
          name="overheadJoin"
          title={t('airfieldEditing.fields.overheadJoin')}
          options={[
            { value: 'allowed', label: t('airfields.circuit.allowed') },
            { value: 'prohibited', label: t('airfields.circuit.prohibited') },
            { value: null, label: t('common.unknown') },
          ]}
        />
        <DetailField name="overheadHeightFt" suffix={t('airfields.feetQfe')} />
        <DetailField
          name="circuitNotes"
          placeholder={t('airfieldEditing.placeholders.circuitNotes')}
        />
      </ListCard>
      <ListCard>
        <DetailField name="briefing" placeholder={t('airfieldEditing.placeholders.briefing')} />
      </ListCard>
    </>
  );
}

export function FeeFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <DetailField
        name="landingFeeGbp"
        placeholder=""
        hint={t('airfieldEditing.hints.landingFeeGbp')}
      />
      <DetailField name="feeNotes" placeholder={t('airfieldEditing.placeholders.feeNotes')} />
      <DetailField
        name="openingHours"
        placeholder={t('airfieldEditing.placeholders.openingHours')}
      />
    </ListCard>
  );
}

export function ContactFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <DetailField name="phone" />
      <DetailField name="email" />
      <DetailField name="websiteUrl" />
      <DetailField name="webcamUrl" hint={t('airfieldEditing.hints.webcamUrl')} />
    </ListCard>
  );
}
