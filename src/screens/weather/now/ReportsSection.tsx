import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { LinkButton } from '../../../components/LinkButton';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import { joinDetails } from '../../../utils/format/text';
import { describeOffset } from '../../../utils/geo/compass';
import { describeAge } from '../../../utils/time/ages';
import {
  getCurrentTaf,
  getMetarProvenance,
  isOwnReport,
} from '../../../utils/weather/currentWeather';
import {
  describeMetar,
  describeTaf,
  type ReportParagraph,
} from '../../../utils/weather/plainEnglish';
import type { Metar, Taf } from '../../../utils/weather/types';
import type { WeatherViewProps } from '../viewProps';

function AgeBadge({ metar, nowMs }: { metar: Metar; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const age = describeAge(metar.issuedAt, nowMs);
  if (!getMetarProvenance(metar, nowMs).isStale) return <Badge tone="success" label={age} />;
  return <Badge tone="warning" label={joinDetails(t('weather.reports.stale'), age)} />;
}

interface ReportTextProps {
  report: Metar | Taf;
  paragraphs: ReportParagraph[];
}

function ReportText({ report, paragraphs }: ReportTextProps): ReactNode {
  return (
    <Column gap={10}>
      <Text variant="monospace" color={paragraphs.length > 0 ? 'textSecondary' : 'text'} selectable>
        {report.rawText.replace(/^(METAR|TAF) /, '')}
      </Text>
      {paragraphs.map(({ heading, sentences }, index) => (
        <Column key={index}>
          <Text variant="bodyMedium">{heading}</Text>
          {sentences.length > 0 && <Text color="textSecondary">{sentences.join('. ')}.</Text>}
        </Column>
      ))}
    </Column>
  );
}

export function ReportsSection({ airfield, snapshot, nowMs }: WeatherViewProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [isDecoded, setIsDecoded] = useState(false);
  const { metar } = snapshot;
  const taf = getCurrentTaf(snapshot, nowMs);
  const nearestReport = metar ?? taf;

  function describeStation(report: Metar | Taf): string {
    if (isOwnReport(report, airfield)) return t('weather.reports.thisAirfield');
    return joinDetails(report.stationName, describeOffset(airfield, report, units));
  }

  return (
    <Section
      title={t('weather.reports.title')}
      detail={nearestReport ? describeStation(nearestReport) : undefined}
    >
      <Card>
        <Column gap={6}>
          <Row justify="space-between">
            <Text variant="bodyStrong">{t('weather.reports.metar')}</Text>
            {metar && <AgeBadge metar={metar} nowMs={nowMs} />}
          </Row>
          {metar ? (
            <ReportText
              report={metar}
              paragraphs={isDecoded ? describeMetar(metar, units, nowMs) : []}
            />
          ) : (
            <Text color="textSecondary">{t('weather.reports.noMetar')}</Text>
          )}
        </Column>
        <Divider />
        <Column gap={6}>
          <Row justify="space-between">
            <Text variant="bodyStrong">{t('weather.reports.taf')}</Text>
            {nearestReport && (
              <LinkButton
                label={t(`weather.reports.${isDecoded ? 'asIssued' : 'plainEnglish'}`)}
                onPress={() => setIsDecoded(!isDecoded)}
              />
            )}
          </Row>
          {taf ? (
            <>
              <ReportText
                report={taf}
                paragraphs={isDecoded ? describeTaf(taf, units, nowMs) : []}
              />
              <Text variant="caption">
                {joinDetails(
                  t('weather.reports.issued', { age: describeAge(taf.issuedAt, nowMs) }),
                  taf.icao !== nearestReport?.icao && describeStation(taf),
                )}
              </Text>
            </>
          ) : (
            <Text color="textSecondary">{t('weather.reports.noTaf')}</Text>
          )}
        </Column>
      </Card>
    </Section>
  );
}
