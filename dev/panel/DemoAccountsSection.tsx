import type { ReactNode } from 'react';

import { showErrorToast } from '../../src/components/toast';
import { signIn } from '../../src/state/account/accountActions';
import { usePreferences } from '../../src/state/preferences';
import { getRuntime } from '../../src/state/runtime';
import { DEMO_CODE, DEMO_ROLES, type DemoRole, getDemoEmail } from '../demoAccounts';
import { previewServices } from '../services/previewServices';

const ROLE_LABELS = {
  pilot: 'Pilot',
  member: 'Syndicate member',
  admin: 'Syndicate admin',
  operator: 'Operator',
  moderator: 'Moderator',
};

async function signInAsRole(role: DemoRole): Promise<void> {
  const runtime = await getRuntime(previewServices);
  const email = getDemoEmail(role);
  await runtime.api.POST('/auth/request-code', { body: { email } });
  await runtime.session.endSession();
  await signIn(runtime, { email, code: DEMO_CODE });
  usePreferences.setState({ hasAcceptedNotice: true });
}

export function DemoAccountsSection(): ReactNode {
  return (
    <section>
      <h2>Demo accounts</h2>
      {DEMO_ROLES.map((role) => (
        <button key={role} onClick={() => signInAsRole(role).catch(showErrorToast)}>
          {ROLE_LABELS[role]}
        </button>
      ))}
      <small>
        Or use {getDemoEmail('pilot')} with the code {DEMO_CODE}.
      </small>
    </section>
  );
}
