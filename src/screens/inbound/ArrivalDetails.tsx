import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/layout';
import { callPhone } from '../../components/links';
import { Text } from '../../components/Text';
import type { Schemas } from '../../utils/api/types';
import { joinDetails } from '../../utils/format/text';

/** What only the operator sees of an arrival. */
export function ArrivalDetails({ details }: { details: Schemas['Movement'] }): ReactNode {
  const { t } = useTranslation();
  const { pilotName, origin, personsOnBoard, notes, phone, email } = details;
  return (
    <Column gap={2}>
      {pilotName ? <Text variant="bodyMedium">{pilotName}</Text> : null}
      <Text variant="caption">
        {joinDetails(
          origin && t('traffic.from', { place: origin }),
          t('traffic.onBoard', { count: personsOnBoard }),
        )}
      </Text>
      {email ? (
        <Text selectable variant="caption">
          {email}
        </Text>
      ) : null}
      {notes ? <Text>{notes}</Text> : null}
      {phone ? (
        <Row>
          <Chip
            icon="phone-outline"
            label={phone}
            accessibilityLabel={t('common.callNamed', { name: phone })}
            onPress={() => callPhone(phone)}
          />
        </Row>
      ) : null}
    </Column>
  );
}
