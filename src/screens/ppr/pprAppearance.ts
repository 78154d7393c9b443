import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/theme/colors';
import { t } from '../../utils/i18n';
import { getPprState, type PprState } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';

interface Appearance {
  tone: Tone;
  badgeIcon: IconName;
  rowIcon: IconName;
}

const REFUSED: Appearance = {
  tone: 'danger',
  badgeIcon: 'close',
  rowIcon: 'clipboard-remove-outline',
};
const LAPSED: Appearance = {
  tone: 'neutral',
  badgeIcon: 'minus',
  rowIcon: 'clipboard-off-outline',
};

const APPEARANCES: Record<PprState, Appearance> = {
  pending: { tone: 'warning', badgeIcon: 'clock-outline', rowIcon: 'clipboard-clock-outline' },
  confirmed: { tone: 'success', badgeIcon: 'check', rowIcon: 'clipboard-check-outline' },
  landed: { tone: 'success', badgeIcon: 'check', rowIcon: 'airplane-landing' },
  declined: REFUSED,
  withdrawn: REFUSED,
  cancelled: LAPSED,
  unanswered: LAPSED,
};

export function getPprAppearance(
  ppr: Ppr,
  today: string,
): Appearance & { label: string; cardLabel: string } {
  const state = getPprState(ppr, today);
  return {
    ...APPEARANCES[state],
    label: t(`ppr.states.${state}`),
    cardLabel: t(`ppr.cardStates.${state}`),
  };
}
