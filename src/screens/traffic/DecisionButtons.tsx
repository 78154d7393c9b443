import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import type { Ppr } from '../../utils/ppr/types';

const VARIANTS = { decline: 'secondary', accept: 'primary', withdraw: 'destructive' } as const;

/** For a PPR that passes `canDecide`. */
export function DecisionButtons({ ppr }: { ppr: Ppr }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions: (keyof typeof VARIANTS)[] =
    ppr.status === 'pending' ? ['decline', 'accept'] : ['withdraw'];
  return (
    <Row>
      {actions.map((action) => (
        <Button
          key={action}
          flex={1}
          variant={VARIANTS[action]}
          label={t(`traffic.decision.${action}`)}
          onPress={() => navigation.navigate('PprDecision', { ppr, action })}
        />
      ))}
    </Row>
  );
}
