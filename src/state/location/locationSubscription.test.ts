import { LocationSubscription } from './locationSubscription';
import { createTestLocation } from '../../../test/location';
import { buildTrack } from '../../../test/tracks';

const FIXES = buildTrack([{ durationS: 2 }]);

function createSubscription({ isRecording, isSharing }) {
  const createConsumer = (isActive) => ({
    needsFixes: () => isActive,
    handleFixes: jest.fn().mockResolvedValue(undefined),
  });
  const location = createTestLocation();
  const consumers = { sharing: createConsumer(isSharing), recording: createConsumer(isRecording) };
  return { location, ...consumers, subscription: new LocationSubscription(location, consumers) };
}

test('stopping one consumer leaves the updates running for another', async () => {
  const { subscription, location } = createSubscription({ isRecording: false, isSharing: true });

  await subscription.stopUnusedUpdates();

  expect(location.stopUpdates).not.toHaveBeenCalled();
});

test('an inactive consumer receives no fixes', async () => {
  const { subscription, sharing } = createSubscription({ isRecording: true, isSharing: false });

  await subscription.deliverFixes(FIXES);

  expect(sharing.handleFixes).not.toHaveBeenCalled();
});

test('a consumer that hangs does not delay another', () => {
  const { subscription, recording, sharing } = createSubscription({
    isRecording: true,
    isSharing: true,
  });
  sharing.handleFixes.mockReturnValue(new Promise(() => undefined));

  void subscription.deliverFixes(FIXES);

  expect(recording.handleFixes).toHaveBeenCalledWith(FIXES);
});

test('updates that no consumer needs stop at the next delivery', async () => {
  const { subscription, location } = createSubscription({ isRecording: false, isSharing: false });

  await subscription.deliverFixes(FIXES);

  expect(location.stopUpdates).toHaveBeenCalledTimes(1);
});
