/** Form fields with the server's limits. */

import { optionalAmountSchema, optionalMeterReadingSchema } from '../forms/fieldSchemas';
import { t } from '../i18n';

const MAX_AMOUNT = 9999.99;
const MAX_READING = 99_999.99;

export const amountSchema = optionalAmountSchema.refine(
  (amount) => Number(amount) <= MAX_AMOUNT,
  t('syndicates.validation.tooLarge'),
);

export const hoursSchema = optionalMeterReadingSchema.refine(
  (hours) => Number(hours) <= MAX_READING,
  t('syndicates.validation.tooLarge'),
);
