import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContributionForm } from './ContributionForm';
import { NearDuplicates } from './NearDuplicates';
import { NoteField, noteSchema } from './noteFields';
import { ListCard } from '../../components/Card';
import { SwitchField } from '../../components/forms/choiceFields';
import {
  type AirfieldFormValues,
  createFormValues,
  newAirfieldSchema,
} from '../../utils/airfieldEditing/airfieldForm';
import { createStripValues } from '../../utils/airfieldEditing/stripForm';
import { PositionField, useFormPosition } from '../airfieldEditing/fields/PositionField';
import { RunwayFields } from '../airfieldEditing/fields/RunwayFields';
import { NameFields } from '../airfieldEditing/fields/textSections';
import type { ScreenProps } from '../navigation/types';

const formSchema = newAirfieldSchema.extend(noteSchema.shape);

function DuplicateWarning(): ReactNode {
  const { control } = useFormContext<AirfieldFormValues>();
  const [name, icao] = useWatch({ control, name: ['name', 'icao'] });
  const position = useFormPosition();
  return position && <NearDuplicates candidate={{ ...position, name, icao }} />;
}

export function NewAirfieldFormScreen({ route }: ScreenProps<'NewAirfieldForm'>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...createFormValues(route.params ?? {}),
      runways: [createStripValues()],
      isPrivate: false,
      note: '',
    },
  });
  return (
    <ContributionForm
      title={t('contributions.actions.airfield')}
      form={form}
      createDraft={({ note, ...details }) => ({ note, proposal: { kind: 'airfield', details } })}
    >
      <PositionField hasAirfieldPins />
      <DuplicateWarning />
      <NameFields />
      <ListCard>
        <SwitchField
          control={form.control}
          name="isPrivate"
          icon="lock-outline"
          title={t('contributions.airfield.private')}
          caption={t('contributions.airfield.privateCaption')}
        />
      </ListCard>
      <RunwayFields />
      <NoteField />
    </ContributionForm>
  );
}
