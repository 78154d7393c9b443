import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlyOutProps } from './FlyOutGate';
import { runDestructiveAction } from '../../components/destructiveActions';
import { MenuButton, type MenuItem } from '../../components/MenuButton';
import { useCancelFlyOutMutation, useLeaveFlyOutMutation } from '../../state/flyOuts/flyOuts';

export function FlyOutMenu({ flyOut, ownMember }: FlyOutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flyOutId = flyOut.id;
  const leave = useLeaveFlyOutMutation(flyOutId);
  const cancel = useCancelFlyOutMutation(flyOutId);
  const isOrganiser = ownMember.userId === flyOut.organiserId;

  function confirmExit(kind: 'leave' | 'handOver' | 'cancel'): Promise<void> {
    return runDestructiveAction({
      title: t(`flyOuts.${kind}.title`),
      message: t(`flyOuts.${kind}.message`),
      label: t(`flyOuts.${kind}.action`),
      cancelLabel: t('flyOuts.keep'),
      doneMessage: t(`flyOuts.${kind}.done`),
      sendRequest: () =>
        kind === 'cancel' ? cancel.mutateAsync() : leave.mutateAsync(ownMember.id),
      onDone: () => navigation.isFocused() && navigation.goBack(),
    });
  }

  const items: (MenuItem | false)[] = [
    {
      icon: 'account-multiple-outline',
      title: t('flyOuts.members.title'),
      onPress: () => navigation.navigate('FlyOutMembers', { flyOutId }),
    },
    {
      icon: 'airplane',
      title: t('flyOuts.changeAircraft'),
      onPress: () =>
        navigation.navigate('FlyOutAircraft', { flyOutId, registration: ownMember.registration }),
    },
    isOrganiser && {
      icon: 'pencil-outline',
      title: t('flyOuts.edit'),
      onPress: () => navigation.navigate('EditFlyOut', { flyOutId }),
    },
    flyOut.members.length > 1 && {
      icon: 'exit-to-app',
      tone: 'danger',
      title: t('flyOuts.leave.action'),
      onPress: () => confirmExit(isOrganiser ? 'handOver' : 'leave'),
    },
    isOrganiser && {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: t('flyOuts.cancel.action'),
      onPress: () => confirmExit('cancel'),
    },
  ];
  return <MenuButton label={t('flyOuts.options')} items={items.filter((item) => item !== false)} />;
}
