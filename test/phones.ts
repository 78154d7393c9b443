import { VALID_CODE } from './server/accountRoutes';
import { createTestServices } from './services';
import { signIn } from '../src/state/account/accountActions';
import { createRuntime, type Runtime } from '../src/state/runtime';

const PILOT_EMAIL = 'pilot@example.com';

export function signInPhone(phone: Runtime, email = PILOT_EMAIL) {
  return signIn(phone, { email, code: VALID_CODE });
}

export function createGuestPhone() {
  return createRuntime(createTestServices());
}

export async function createSignedInPhone(email = PILOT_EMAIL) {
  const phone = await createGuestPhone();
  await signInPhone(phone, email);
  return phone;
}

export function restartPhone(phone: Runtime) {
  return createRuntime(phone.services);
}

export function listRemarks({ logbook }: Runtime) {
  return logbook.getRecords('flight').map(({ remarks }) => remarks);
}
