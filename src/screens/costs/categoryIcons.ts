import type { IconName } from '../../components/Icon';
import type { CostCategory } from '../../utils/costs/costItems';

export const CATEGORY_ICONS: Record<CostCategory, IconName> = {
  aircraft: 'airplane',
  instruction: 'school-outline',
  landingFees: 'airplane-landing',
  passengers: 'hand-coin-outline',
  dues: 'account-group-outline',
  fuel: 'gas-station-outline',
  hangarage: 'warehouse',
  insurance: 'shield-check-outline',
  maintenance: 'wrench-outline',
  medicalAndLicence: 'card-account-details-outline',
  kit: 'headset',
  other: 'receipt-text-outline',
};
