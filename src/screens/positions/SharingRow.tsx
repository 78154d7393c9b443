import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { requestConfirmation } from '../../components/confirmation';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { CARD_GAP } from '../../components/theme/metrics';
import { showToast } from '../../components/toast';
import { hasPreciseLocation } from '../../state/device/location';
import { useLocationStatus } from '../../state/location/locationStatus';
import { useSharingTarget } from '../../state/positions/sharing';
import { startSharing, stopSharing } from '../../state/positions/sharingActions';
import { type SharingTarget, useSharingStore } from '../../state/positions/sharingStore';
import { useRuntime } from '../../state/runtimeContext';
import { POSITION_LIFETIME_MINUTES } from '../../utils/positions/progress';

/** The "Share my position" row of a ListCard. Show it only on the date of `target`. */
export function SharingRow({ target }: { target: SharingTarget }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const activeTarget = useSharingTarget();
  const { status, requestUpgrade } = useLocationStatus(true);
  const [isStarting, setIsStarting] = useState(false);
  const isSharing = activeTarget?.contextId === target.contextId;
  const isBlocked =
    status !== undefined && status !== 'undetermined' && !hasPreciseLocation(status);

  async function requestStart(): Promise<void> {
    const grantedStatus = hasPreciseLocation(status) ? status : await requestUpgrade();
    if (!hasPreciseLocation(grantedStatus)) return;
    const canStart =
      !activeTarget ||
      (await requestConfirmation({
        title: t('positions.switch.title'),
        message: t('positions.switch.message'),
        confirmLabel: t('positions.switch.confirm'),
      }));
    if (canStart) await startSharing(runtime, target);
  }

  async function requestStop(): Promise<void> {
    await stopSharing(runtime);
    if (useSharingStore.getState().isRemovalPending)
      showToast(t('positions.removalPending', { minutes: POSITION_LIFETIME_MINUTES }));
  }

  function changeSharing(isOn: boolean): void {
    if (!isOn) return void requestStop();
    setIsStarting(true);
    requestStart()
      .catch(() => showToast(t('positions.startFailed'), { isError: true }))
      .finally(() => setIsStarting(false));
  }

  return (
    <>
      <SwitchRow
        title={t('positions.share')}
        caption={t(`positions.audience.${target.kind}`)}
        value={isSharing}
        isDisabled={isBlocked || isStarting}
        onChange={changeSharing}
      />
      {isBlocked && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            title={t('positions.notSharing')}
            message={t(`positions.blocked.${status}`)}
            action={{ label: t('common.openSettings'), onPress: requestUpgrade }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: CARD_GAP } });
