import { parseCapacity } from './cellTerms';
import type { RowReader } from './rowReader';
import { formatDuration } from '../format/durations';
import { type Capacity, MAX_TEXT_LENGTHS } from '../logbook/records';

/** Other logbooks also enter the first three as P1 time, so they take precedence over it. */
const CAPACITY_PRECEDENCE = ['instructor', 'p1s', 'put', 'p1', 'p2'] as const;
// Decimal hours are rounded to six minutes.
const ROUNDING_MINUTES = 6;
// A ForeFlight person is `name;role;email;phone`. Only the name is captured.
const CAPTAIN_PERSON = /^([^;]*);pic(?:;|$)/i;
const INSTRUCTOR_PERSON = /^([^;]*);[^;]*(?:instructor|examiner)/i;

type RoleMinutes = Record<(typeof CAPACITY_PRECEDENCE)[number], number>;

function readRoleMinutes(reader: RowReader, blockMinutes: number): RoleMinutes {
  return {
    instructor:
      reader.readMinutes('instructor', blockMinutes) ||
      reader.readMinutes('examiner', blockMinutes),
    p1s: reader.readMinutes('p1s', blockMinutes),
    put:
      reader.readMinutes('put', blockMinutes) ||
      reader.readMinutes('dayPut', blockMinutes) + reader.readMinutes('nightPut', blockMinutes),
    p1:
      reader.readMinutes('p1', blockMinutes) ||
      reader.readMinutes('dayP1', blockMinutes) + reader.readMinutes('nightP1', blockMinutes) ||
      reader.readMinutes('solo', blockMinutes),
    p2: reader.readMinutes('p2', blockMinutes),
  };
}

export function sumRoleMinutes(reader: RowReader): number {
  const { instructor, p1s, put, p1, p2 } = readRoleMinutes(reader, 0);
  const commandMinutes = Math.max(p1, p1s, instructor);
  // Equal P1 and dual times are one period logged twice, as US rules allow.
  return (commandMinutes === put ? put : commandMinutes + put) + p2;
}

/** A UK entry has one capacity, so a flight logged under several is flagged. Null if it has none. */
export function readCapacity(reader: RowReader, blockMinutes: number): Capacity | null {
  const statedCapacity = reader.readValue('capacity', parseCapacity);
  if (statedCapacity) return statedCapacity;

  const minutes = readRoleMinutes(reader, blockMinutes);
  const capacity = CAPACITY_PRECEDENCE.find((name) => minutes[name] > 0);
  if (!capacity) return null;
  if (capacity === 'put' && minutes.p1 > 0) {
    reader.flagRow('p1AndDual');
  } else if (Math.abs(minutes[capacity] - blockMinutes) > ROUNDING_MINUTES) {
    reader.flagRow('roleTimeDiffers', capacity, formatDuration(minutes[capacity]));
  }
  return capacity;
}

function findCrewName(reader: RowReader, personPattern: RegExp): string {
  for (const { text } of reader.listCells('crew')) {
    const name = personPattern.exec(text)?.[1];
    if (name !== undefined) return name.trim();
  }
  return '';
}

/** Empty if the logbook's owner was the captain. */
export function readCaptain(reader: RowReader, capacity: Capacity): string {
  // Apps that follow US rules name the student as PIC of a lesson.
  const isSupervised = capacity === 'put' || capacity === 'p1s';
  const instructorName = isSupervised
    ? reader.getText('instructorName') || findCrewName(reader, INSTRUCTOR_PERSON)
    : '';
  const name = instructorName || reader.getText('captain') || findCrewName(reader, CAPTAIN_PERSON);
  return /^self$/i.test(name) ? '' : reader.cleanText('captain', name, MAX_TEXT_LENGTHS.captain);
}
