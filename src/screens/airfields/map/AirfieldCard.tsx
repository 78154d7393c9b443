import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IcaoSign } from '../../../components/IcaoSign';
import { Row } from '../../../components/layout';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';
import { RequestPprButton } from '../../ppr/airfieldButtons';
import { useWindSummary } from '../../weather/useWindSummary';
import { ElevationStat, MainRunwayStats } from '../airfieldStats';

/** Summarises the selected pin. */
export function AirfieldCard({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const windSummary = useWindSummary(airfield);
  const isNarrow = useIsNarrowScreen();
  const isHome = useHomeAirfield() === airfield;
  return (
    <Card style={{ borderWidth: 1, borderColor: colors.border }}>
      <Row isWrapping gap={6}>
        <Row gap={6} style={styles.title}>
          {airfield.icao && <IcaoSign code={airfield.icao} />}
          <Text variant="heading" numberOfLines={2}>
            {getShortName(airfield)}
          </Text>
        </Row>
        {isHome && <Badge icon="home-outline" label={t('airfields.home')} />}
        {airfield.isPrivate && !isHome && <Badge label={t('airfields.private')} />}
        {airfield.isPprRequired && <Badge tone="warning" label={t('airfields.ppr')} />}
      </Row>
      <StatRow>
        <MainRunwayStats airfield={airfield} hasLength={!(isNarrow && windSummary)} />
        {windSummary ? (
          <Stat label={joinDetails(windSummary.source, windSummary.age)} {...windSummary.wind} />
        ) : (
          <ElevationStat airfield={airfield} />
        )}
      </StatRow>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          label={t('airfields.map.details')}
          onPress={() => navigation.navigate('Airfield', { airfieldId: airfield.id })}
        />
        <RequestPprButton airfieldId={airfield.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
