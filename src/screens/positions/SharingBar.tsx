import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityBar } from '../../components/ActivityBar';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useSharingHealth, useSharingTarget } from '../../state/positions/sharing';
import type { SharingTarget } from '../../state/positions/sharingStore';
import { useOpenInPlansTab } from '../plans/useOpenInPlansTab';

function ActiveSharingBar({ target }: { target: SharingTarget }): ReactNode {
  const { t } = useTranslation();
  const openInPlansTab = useOpenInPlansTab();
  const health = useSharingHealth();

  function openTarget(): void {
    openInPlansTab(
      target.kind === 'flyOut'
        ? { screen: 'FlyOut', params: { flyOutId: target.contextId } }
        : { screen: 'Inbound', params: { airfieldId: target.destination.id } },
    );
  }

  return (
    <ActivityBar
      tone={health === 'sharing' ? 'success' : 'warning'}
      icon="access-point"
      label={t(`positions.health.${health}`)}
      onPress={openTarget}
    />
  );
}

/** Shown for as long as sharing is on. It leads to the screen that can turn it off. */
export function SharingBar(): ReactNode {
  const target = useSharingTarget();
  return target && <ActiveSharingBar target={target} />;
}

/** Keeps the bar visible under a page that covers the tabs. */
export function SharingBarLayout({ children }: { children: ReactNode }): ReactNode {
  const insets = useScreenInsets();
  const target = useSharingTarget();
  return (
    <>
      {children}
      {target && (
        <View style={{ paddingBottom: insets.bottom }}>
          <ActiveSharingBar target={target} />
        </View>
      )}
    </>
  );
}
