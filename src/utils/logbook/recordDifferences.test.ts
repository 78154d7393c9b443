import { listRecordDifferences } from './recordDifferences';
import { buildFlight } from '../../../test/builders';

test('a track that only one version has is a difference', () => {
  expect(listRecordDifferences(buildFlight({ trackId: 'track-1' }), buildFlight())).toEqual([
    { label: 'GPS track', firstText: 'Yes', secondText: 'No' },
  ]);
});
