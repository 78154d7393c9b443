import { z } from 'zod';

import { LICENCE_TYPES, type LicenceType } from './qualifications';
import { t } from '../i18n';
import { AIRCRAFT_CLASSES, type Qualification } from '../logbook/records';

export const MAX_NAME_LENGTH = 100;

/** The kinds that a pilot can add. The licence is asked for once. */
export const DOCUMENT_KINDS = [
  'classRating',
  'medical',
  'otherRating',
] as const satisfies Qualification['kind'][];

export type QualificationFormValues = Omit<Qualification, 'id'>;

export const EMPTY_QUALIFICATION: QualificationFormValues = {
  kind: 'classRating',
  name: '',
  licenceType: null,
  aircraftClass: null,
  issueDate: null,
  expiryDate: null,
  isReminderEnabled: true,
};

/** A night rating, for one, never expires, and nor do the class ratings of a LAPL. */
export function isExpiryRequired(
  kind: Qualification['kind'],
  licenceType: LicenceType | null,
): boolean {
  return kind === 'medical' || (kind === 'classRating' && licenceType !== 'lapl');
}

/** The output has only the fields that belong to its `kind`. */
export function createQualificationSchema(
  heldLicenceType: LicenceType | null,
): z.ZodType<QualificationFormValues, QualificationFormValues> {
  return z
    .object({
      kind: z.enum(['licence', ...DOCUMENT_KINDS]),
      name: z.string().trim(),
      licenceType: z.enum(LICENCE_TYPES).nullable(),
      aircraftClass: z.enum(AIRCRAFT_CLASSES).nullable(),
      issueDate: z.string().nullable(),
      expiryDate: z.string().nullable(),
      isReminderEnabled: z.boolean(),
    })
    .refine(({ kind, name }) => kind !== 'otherRating' || name !== '', {
      path: ['name'],
      message: t('recency.form.nameRequired'),
    })
    .refine(
      ({ kind, expiryDate }) => expiryDate !== null || !isExpiryRequired(kind, heldLicenceType),
      {
        path: ['expiryDate'],
        message: t('recency.form.expiryRequired'),
      },
    )
    .transform((values) =>
      values.kind === 'classRating' ? { ...values, name: '' } : { ...values, aircraftClass: null },
    );
}
