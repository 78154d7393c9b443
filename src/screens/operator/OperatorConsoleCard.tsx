import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitingAccessBadge } from './access/PrivateAccessRow';
import { AirfieldSymbol } from '../../components/airfields/AirfieldSymbol';
import { ListCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOperatedAirfields } from '../../state/airfields/myAirfields';
import { getShortName } from '../../utils/airfields/names';
import { WaitingPprBadge } from '../traffic/consoleParts';

/** Leads to the console of each airfield that the user operates. */
export function OperatorConsoleCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const airfields = useOperatedAirfields();
  if (airfields.length === 0) return null;
  return (
    <Section title={t('operator.title')}>
      <ListCard>
        {airfields.map((airfield) => (
          <ListRow
            key={airfield.id}
            leading={<AirfieldSymbol airfield={airfield} size={32} />}
            title={getShortName(airfield)}
            trailing={
              <Column gap={4} align="flex-end">
                <WaitingPprBadge airfield={airfield} />
                {airfield.isPrivate && <WaitingAccessBadge airfield={airfield} />}
              </Column>
            }
            onPress={() => navigation.navigate('OperatorConsole', { airfieldId: airfield.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
