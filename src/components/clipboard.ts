import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from './toast';

export function copyText(text: string, confirmation: string): void {
  setStringAsync(text).then(() => showToast(confirmation), showErrorToast);
}
