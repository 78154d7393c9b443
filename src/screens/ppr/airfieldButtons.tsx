import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout';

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
