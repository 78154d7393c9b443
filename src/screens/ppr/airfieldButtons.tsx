import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/layout';
import { callPhone } from '../../components/links';
import type { Airfield } from '../../utils/airfields/types';

/** Slightly wider than a sibling with `flex={1}`, so that its label fits on a narrow phone. */
export function RequestPprButton({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      flex={1.25}
      label={t('ppr.titles.ppr')}
      onPress={() => navigation.navigate('RequestPpr', { airfieldId })}
    />
  );
}

export function MovementButtons({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <RequestPprButton airfieldId={airfieldId} />
      <Button
        flex={1}
        variant="surface"
        label={t('ppr.titles.bookOut')}
        onPress={() => navigation.navigate('BookOut', { airfieldId })}
      />
    </Row>
  );
}

/** Renders nothing if `airfield` has no phone number. */
export function CallButton({
  airfield: { phone },
  variant,
}: { airfield: Airfield } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Button
      variant={variant}
      icon="phone-outline"
      label={t('common.callNamed', { name: phone })}
      onPress={() => callPhone(phone)}
    />
  );
}
