import { randomUUID } from 'node:crypto';

import type { BroughtForward, Expense, Qualification } from '../src/utils/logbook/records';
import { EMPTY_QUALIFICATION } from '../src/utils/recency/qualificationForm';

/** 100 hours as P1 and 50 dual, for the whole logbook. */
export function buildBroughtForward(values: Partial<BroughtForward> = {}): BroughtForward {
  return {
    id: randomUUID(),
    asAtDate: '2025-12-31',
    aircraftClass: null,
    p1Minutes: 6000,
    p2Minutes: 0,
    dualMinutes: 3000,
    instructorMinutes: 0,
    nightMinutes: 0,
    ifrMinutes: 0,
    instrumentMinutes: 0,
    dayLandingCount: 0,
    nightLandingCount: 0,
    ...values,
  };
}

/** One payment of £95 in dues. */
export function buildExpense(values: Partial<Expense> = {}): Expense {
  return {
    id: randomUUID(),
    category: 'dues',
    description: '',
    amountGbp: '95.00',
    date: '2026-08-01',
    recurrence: 'once',
    endDate: null,
    amountChanges: [],
    ...values,
  };
}

export function buildQualification(values: Partial<Qualification>): Qualification {
  return { ...EMPTY_QUALIFICATION, id: randomUUID(), kind: 'otherRating', ...values };
}

export function buildLicence(values: Partial<Qualification> = {}): Qualification {
  return buildQualification({ kind: 'licence', licenceType: 'ppl', ...values });
}

export function buildRating(values: Partial<Qualification> = {}): Qualification {
  return buildQualification({
    kind: 'classRating',
    aircraftClass: 'sep',
    expiryDate: '2027-06-30',
    ...values,
  });
}

export function buildMedical(values: Partial<Qualification> = {}): Qualification {
  return buildQualification({
    kind: 'medical',
    name: 'Class 2 medical',
    expiryDate: '2028-03-31',
    ...values,
  });
}
