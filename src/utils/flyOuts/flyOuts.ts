import type { Schemas } from '../api/types';
import type { Coordinates } from '../geo/coordinates';
import { t } from '../i18n';
import { findPosition, type Position } from '../positions/positions';
import { computeProgress, sortByActivity, type TrackedAircraft } from '../positions/progress';

export const MAX_DAYS_AHEAD = 365;
export const MAX_NOTE_LENGTH = 200;
export const INVITE_CODE_LENGTH = 6;

export type FlyOut = Schemas['FlyOut'];
export type FlyOutMember = Schemas['FlyOutMember'];

export interface MemberAircraft extends TrackedAircraft {
  member: FlyOutMember;
}

export function getMemberLabel({ registration, name }: FlyOutMember): string {
  return registration || name || t('flyOuts.unnamedPilot');
}

/** The caption that goes under `getMemberLabel`. */
export function describeMember(member: FlyOutMember, isOwn: boolean): string {
  if (isOwn) return t('positions.you');
  return member.registration ? member.name : '';
}

interface FleetOptions {
  positions: Position[];
  destination: Coordinates;
  userId: string | undefined;
  nowMs: number;
}

export function listMemberAircraft(
  { members }: FlyOut,
  { positions, destination, userId, nowMs }: FleetOptions,
): MemberAircraft[] {
  return sortByActivity(
    members.map((member) => ({
      id: member.id,
      label: getMemberLabel(member),
      isOwn: member.userId === userId,
      progress: computeProgress(findPosition(positions, member.id), destination, nowMs),
      member,
    })),
  );
}
