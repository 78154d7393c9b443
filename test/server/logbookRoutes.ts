import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { HttpError, type InMemoryServer } from './inMemoryServer';
import type { Schemas } from '../../src/utils/api/types';

// Small, so that ordinary tests cross page boundaries.
const PAGE_SIZE = 3;

interface Row {
  change: Schemas['ServerChange'];
  installationId: string;
  editSequence: number;
}

class ServerLogbook {
  readonly syncEpoch = randomUUID();
  readonly tracks = new Map<string, Schemas['Track']>();
  private readonly rows = new Map<string, Row>();
  private revision = 0;

  pullChanges(sinceRevision: number): Schemas['PullResult'] {
    const newChanges = [...this.rows.values()]
      .map((row) => row.change)
      .filter((change) => change.revision > sinceRevision)
      .sort((first, second) => first.revision - second.revision);
    const changes = newChanges.slice(0, PAGE_SIZE);
    const revision = changes.at(-1)?.revision ?? this.revision;
    return { syncEpoch: this.syncEpoch, revision, changes, hasMore: newChanges.length > PAGE_SIZE };
  }

  pushChanges(
    { installationId, syncEpoch, changes }: Schemas['Push'],
    maxRecordCount: number,
  ): Schemas['PushResult'] {
    if (syncEpoch !== this.syncEpoch) throw new HttpError(409, 'sync_epoch_changed');
    const result: Schemas['PushResult'] = {
      accepted: [],
      conflicts: [],
      rejected: [],
      overQuotaIds: [],
    };
    for (const { kind, id, record, baseRevision, editSequence } of changes) {
      const row = this.rows.get(id);
      const isLaterOwnEdit =
        row?.installationId === installationId && editSequence > row.editSequence;
      if (record && 'blockMinutes' in record && record.nightMinutes > record.blockMinutes) {
        result.rejected.push({ id, fieldErrors: { nightMinutes: ['Exceeds blockMinutes.'] } });
      } else if (record && !row?.change.record && this.countRecords() >= maxRecordCount) {
        result.overQuotaIds.push(id);
      } else if (!row || row.change.revision === baseRevision || isLaterOwnEdit) {
        const revision = ++this.revision;
        this.rows.set(id, { change: { kind, id, record, revision }, installationId, editSequence });
        result.accepted.push({ id, revision });
      } else if (isDeepStrictEqual(row.change.record, record)) {
        result.accepted.push({ id, revision: row.change.revision });
      } else {
        result.conflicts.push(row.change);
      }
    }
    return result;
  }

  private countRecords() {
    return [...this.rows.values()].filter((row) => row.change.record).length;
  }
}

export function addLogbookRoutes(server: InMemoryServer, getProfile) {
  const logbooks = new Map<string, ServerLogbook>();
  const quota = { maxRecordCount: Infinity, maxTrackCount: Infinity };

  function getLogbook(accessToken) {
    const { id } = getProfile(accessToken);
    if (!logbooks.has(id)) logbooks.set(id, new ServerLogbook());
    return logbooks.get(id);
  }

  server.addRoute('get', '/logbook/changes', ({ accessToken, params }) =>
    getLogbook(accessToken).pullChanges(Number(params.sinceRevision)),
  );
  server.addRoute('post', '/logbook/changes', ({ accessToken, body }) =>
    getLogbook(accessToken).pushChanges(body, quota.maxRecordCount),
  );
  server.addRoute('put', '/logbook/tracks/{trackId}', ({ accessToken, params, body }) => {
    const { tracks } = getLogbook(accessToken);
    if (tracks.size >= quota.maxTrackCount) throw new HttpError(409, 'track_quota_exceeded');
    tracks.set(params.trackId, body);
  });
  server.addRoute('get', '/logbook/tracks/{trackId}', ({ accessToken, params }) => {
    const track = getLogbook(accessToken).tracks.get(params.trackId);
    if (!track) throw new HttpError(404, 'not_found');
    return track;
  });

  return { quota, restoreEmptyBackup: () => logbooks.clear() };
}
