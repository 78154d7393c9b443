import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ContributionForm } from './ContributionForm';
import { ListCard } from '../../components/Card';
import { AircraftClassField, AircraftTypeField } from '../../components/forms/aircraftFields';
import { useAircraftTypes } from '../../state/contributions/aircraftTypes';
import { isListedAircraftType } from '../../utils/contributions/aircraftTypes';
import { AIRCRAFT_CLASSES } from '../../utils/logbook/records';
import type { ScreenProps } from '../navigation/types';

export function AircraftTypeFormScreen({ route }: ScreenProps<'AircraftTypeForm'>): ReactNode {
  const { t } = useTranslation();
  const types = useAircraftTypes();
  const formSchema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('aircraft.typeRequired'))
      .refine((name) => !isListedAircraftType(types, name), t('contributions.aircraftType.listed')),
    aircraftClass: z.enum(AIRCRAFT_CLASSES),
  });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params ?? { name: '', aircraftClass: 'sep' as const },
  });
  return (
    <ContributionForm
      title={t('contributions.actions.aircraftType')}
      form={form}
      createDraft={(type) => ({ note: '', proposal: { kind: 'aircraftType', ...type } })}
    >
      <ListCard>
        <AircraftTypeField
          control={form.control}
          name="name"
          placeholder={t('contributions.aircraftType.placeholder')}
          hint={t('contributions.aircraftType.hint')}
        />
        <AircraftClassField control={form.control} name="aircraftClass" />
      </ListCard>
    </ContributionForm>
  );
}
