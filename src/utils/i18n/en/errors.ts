import { airfieldEditingErrors } from './airfieldEditing';
import { airfieldsErrors } from './airfields';
import { contributionsErrors } from './contributions';
import { flyOutsErrors } from './flyOuts';
import { invitesErrors } from './invites';
import { nearbyErrors } from './nearby';
import { pprErrors } from './ppr';
import { syncErrors } from './sync';
import { syndicatesErrors } from './syndicates';

/** Wording for each API error code. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  offline: 'No connection to Chocks. Check your signal and try again.',
  timeout: 'Chocks is taking too long to answer. Please try again.',
  server_error: 'Chocks is having trouble at our end. Please try again shortly.',
  invalid: 'Some of those details weren’t accepted. Check them and try again.',
  not_found: 'That’s no longer available.',
  not_authenticated: 'Sign in to do that.',
  permission_denied: 'Your account isn’t allowed to do that.',
  throttled: 'Too many tries. Wait a while, then try again.',
  too_large: 'That’s too large to send.',
  session_expired: 'Your sign-in has expired. Sign in again to carry on.',
  account_deleted: 'This account has been deleted.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_unavailable: 'We couldn’t send the email just now. Please try again shortly.',
  ...airfieldsErrors,
  ...airfieldEditingErrors,
  ...contributionsErrors,
  ...flyOutsErrors,
  ...invitesErrors,
  ...nearbyErrors,
  ...pprErrors,
  ...syncErrors,
  ...syndicatesErrors,
};
