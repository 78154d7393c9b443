import { Linking } from 'react-native';

import { showToast } from './toast';
import { t } from '../utils/i18n';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.linkFailed'), { isError: true }));
}

export function callPhone(phone: string): void {
  openLink(`tel:${phone.replace('(0)', '').replace(/[^\d+]/g, '')}`);
}
