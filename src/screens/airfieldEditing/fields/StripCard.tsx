import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CircuitRow } from './CircuitRow';
import { ListCard } from '../../../components/Card';
import { SelectField, SwitchField } from '../../../components/forms/choiceFields';
import { ExpandingRows } from '../../../components/forms/ExpandingRows';
import { FieldRow } from '../../../components/forms/FieldRow';
import { NumberField } from '../../../components/forms/figureFields';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/Section';
import type { AirfieldFormValues } from '../../../utils/airfieldEditing/airfieldForm';
import { SURFACES } from '../../../utils/airfieldEditing/details';
import { listEndDesignators } from '../../../utils/airfieldEditing/stripForm';
import { UNKNOWN_VALUE } from '../../../utils/format/text';

function DimensionsRow({ index }: { index: number }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  return (
    <FieldRow>
      <TextField
        control={control}
        name={`runways.${index}.designator`}
        label={t('airfieldEditing.runways.designator')}
        placeholder="01–36"
        isFigure
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        maxLength={7}
      />
      {(['length', 'width'] as const).map((dimension) => (
        <NumberField
          key={dimension}
          control={control}
          name={`runways.${index}.${dimension}M`}
          label={t(`airfieldEditing.runways.${dimension}`)}
          placeholder={UNKNOWN_VALUE}
          inputMode="numeric"
        />
      ))}
    </FieldRow>
  );
}

function AdvancedRows({ index, designators }: { index: number; designators: string[] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  const endErrors = useFormState({ control }).errors.runways?.[index]?.ends;
  return (
    <ExpandingRows
      title={t('airfieldEditing.runways.more')}
      caption={t('airfieldEditing.runways.moreCaption')}
      hasError={designators.some((_, endIndex) => endErrors?.[endIndex]?.trueHeadingDeg)}
    >
      <FieldRow>
        {designators.map((designator, endIndex) => (
          <NumberField
            key={endIndex}
            control={control}
            name={`runways.${index}.ends.${endIndex}.trueHeadingDeg`}
            label={t('airfieldEditing.runways.heading', { designator })}
            placeholder={UNKNOWN_VALUE}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
      <SwitchField
        control={control}
        name={`runways.${index}.isOneWay`}
        title={t('airfieldEditing.runways.oneWay')}
      />
    </ExpandingRows>
  );
}

/** The rows of each end appear once the strip has a valid number. */
export function StripCard({ index, onRemove }: { index: number; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<AirfieldFormValues>();
  const [designator = '', isOneWay] = useWatch({
    control,
    name: [`runways.${index}.designator`, `runways.${index}.isOneWay`],
  });
  const designators = listEndDesignators({ designator, isOneWay });
  const title =
    designators.length > 0
      ? t('airfields.runways.named', { designator: designators.join('/') })
      : t('airfieldEditing.runways.new');
  const removeAction = {
    label: t('airfieldEditing.runways.remove'),
    accessibilityLabel: t('airfieldEditing.runways.removeNamed', { name: title }),
    onPress: onRemove,
  };
  return (
    <Section title={title} action={removeAction}>
      <ListCard>
        <DimensionsRow index={index} />
        <SelectField
          control={control}
          name={`runways.${index}.surface`}
          title={t('airfieldEditing.runways.surface')}
          options={[
            ...SURFACES.map((value) => ({ value, label: t(`airfields.surfaces.${value}`) })),
            { value: null, label: t('common.unknown') },
          ]}
        />
        {designators.map((end, endIndex) => (
          <CircuitRow
            key={endIndex}
            endPath={`runways.${index}.ends.${endIndex}`}
            designator={end}
          />
        ))}
        {designators.map((end, endIndex) => (
          <SwitchField
            key={endIndex}
            control={control}
            name={`runways.${index}.ends.${endIndex}.isClosed`}
            title={t('airfields.runways.endClosed', { designator: end })}
          />
        ))}
        {designators.length > 0 && <AdvancedRows index={index} designators={designators} />}
      </ListCard>
    </Section>
  );
}
