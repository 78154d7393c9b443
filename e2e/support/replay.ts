import type { Phone } from './phone';
import type { Segment } from '../../dev/services/replay/trackGenerator';
import { buildTrack } from '../../test/tracks';

/** Makes the replay run at full speed up to `limitMinutes` of the track, or to its end. */
export function replayUntil({ page }: Phone, limitMinutes?: number) {
  const state = {
    speedFactor: 2400,
    limitMs: limitMinutes === undefined ? null : limitMinutes * 60_000,
  };
  return page.evaluate((changes) => window.replay.store.setState(changes), state);
}

export function setLocationStatus({ page }: Phone, status: string) {
  return page.evaluate((value) => window.replay.setStatus(value), status);
}

export function countRecordedFixes({ page }: Phone) {
  return page.evaluate(() => window.replay.countRecordedFixes());
}

export function selectTrack({ page }: Phone, segments: Segment[]) {
  const rows = buildTrack(segments).map((fix) =>
    [
      new Date(fix.timestampMs).toISOString(),
      fix.latitude,
      fix.longitude,
      fix.altitudeM,
      fix.speedMps,
    ].join(),
  );
  const text = ['time_utc,latitude,longitude,altitude_m,speed_mps', ...rows].join('\n');
  return page.evaluate((file) => window.replay.selectTrack(file), { name: 'track.csv', text });
}
