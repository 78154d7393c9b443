import { z } from 'zod';

import { t } from '../i18n';
import { normaliseRegistration } from '../logbook/registrations';

export const aircraftFormSchema = z.object({
  registration: z.string().transform(normaliseRegistration),
});

export const flyOutFormSchema = aircraftFormSchema.extend({
  destinationId: z.string().min(1, t('flyOuts.destinationRequired')),
  date: z.string(),
  note: z.string().trim(),
});

export type FlyOutFormValues = z.infer<typeof flyOutFormSchema>;
