import type { ColumnFields, TableColumn } from './columnMatching';
import type { ImportField } from './headings';

/** In the order in which they occur. */
export const CLOCK_TIME_FIELDS: ImportField[] = ['offBlocks', 'takeoff', 'landing', 'onBlocks'];

const ROLE_TIME_FIELDS: ImportField[] = [
  'p1',
  'solo',
  'p1s',
  'put',
  'p2',
  'instructor',
  'examiner',
  'dayP1',
  'dayPut',
  'nightP1',
  'nightPut',
];

/** The fields that can each supply one fact about a flight. */
const FIELD_GROUPS = {
  date: ['date', 'offBlocks', 'takeoff'],
  clockTime: CLOCK_TIME_FIELDS,
  statedDuration: ['total', 'day', ...ROLE_TIME_FIELDS],
  duration: ['total', 'minutes', 'day', 'onBlocks', 'landing', 'simulator', ...ROLE_TIME_FIELDS],
  role: ['capacity', ...ROLE_TIME_FIELDS],
  dual: ['capacity', 'put', 'dayPut', 'nightPut'],
  landings: ['landings', 'dayLandings', 'nightLandings'],
} satisfies Record<string, ImportField[]>;

type FieldGroup = keyof typeof FIELD_GROUPS;

export function listGroupColumns(fields: ColumnFields, group: FieldGroup): number[] {
  return FIELD_GROUPS[group].map((field) => fields.indexOf(field)).filter((index) => index !== -1);
}

export function listGroupSamples(
  columns: TableColumn[],
  fields: ColumnFields,
  group: FieldGroup,
): string[] {
  return listGroupColumns(fields, group).flatMap((index) => columns[index]?.sampleValues ?? []);
}

export function hasFieldGroup(fields: ColumnFields, group: FieldGroup): boolean {
  return listGroupColumns(fields, group).length > 0;
}

/** The first fact that every flight needs and no column supplies. */
export function findMissingGroup(fields: ColumnFields): 'date' | 'duration' | undefined {
  return (['date', 'duration'] as const).find((group) => !hasFieldGroup(fields, group));
}
