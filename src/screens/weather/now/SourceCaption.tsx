import type { ReactNode } from 'react';

import { Text } from '../../../components/Text';
import type { Provenance } from '../../../utils/weather/currentWeather';
import { describeSource } from '../../../utils/weather/labels';

interface SourceCaptionProps {
  provenance: Provenance;
  nowMs: number;
}

export function SourceCaption({ provenance, nowMs }: SourceCaptionProps): ReactNode {
  return (
    <Text variant="caption" color={provenance.isStale ? 'warning' : undefined}>
      {describeSource(provenance, nowMs)}
    </Text>
  );
}
