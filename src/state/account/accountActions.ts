import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { discardRecording } from '../flightLogger/recordingActions';
import { resetPersistedStores } from '../persistedStore';
import { stopSharing } from '../positions/sharingActions';
import type { Runtime } from '../runtime';

/** Removes everything that the phone holds for the account. */
async function clearAccountData({ logbook, queryClient, services }: Runtime): Promise<void> {
  await logbook.clearLogbook();
  resetPersistedStores('account');
  void queryClient.resetQueries();
  await services.notifications.dismissNotifications();
  await services.files.deleteCachedFiles();
}

/** Also removes an unsaved recording, which signing out keeps. */
export async function clearDeletedAccount(runtime: Runtime): Promise<void> {
  await discardRecording(runtime);
  await clearAccountData(runtime);
}

/** A guest's logbook joins the account. Another account's logbook is removed from the phone. */
export async function signIn(runtime: Runtime, body: Schemas['CodeVerification']): Promise<void> {
  const { api, logbook, session, queryClient } = runtime;
  const newSession = await readData(api.POST('/auth/verify', { body }));
  const { email } = newSession.profile;
  const { ownerEmail } = logbook.getCursor();
  if (ownerEmail !== null && ownerEmail !== email) await clearAccountData(runtime);
  await logbook.setOwner(email);
  await session.startSession(newSession);
  void queryClient.invalidateQueries();
}

export async function signOut(runtime: Runtime): Promise<void> {
  await stopSharing(runtime);
  const credentials = runtime.session.getCredentials();
  await runtime.session.endSession();
  await clearAccountData(runtime);
  if (!credentials) return;
  // Signing out must work offline. The phone has discarded its only copy of the token.
  const body = { refreshToken: credentials.refreshToken };
  await runtime.api.POST('/auth/sign-out', { body }).catch(() => undefined);
}

export async function deleteAccount(runtime: Runtime): Promise<void> {
  await runtime.api.DELETE('/account');
  await runtime.session.endSession();
  await clearDeletedAccount(runtime);
}
