import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '../../src/components/toast';
import { signIn } from '../../src/state/account/accountActions';
import { usePreferences } from '../../src/state/preferences';
import { getRuntime, type Runtime } from '../../src/state/runtime';
import { DEMO_CODE, DEMO_ROLES, type DemoRole, getDemoEmail } from '../demoAccounts';
import { previewServices } from '../services/previewServices';

const ROLE_TEXTS = {
  pilot: { label: 'Pilot', caption: 'Two years of flying' },
  member: { label: 'Syndicate member', caption: 'Shares G-DEMO' },
  admin: { label: 'Syndicate admin', caption: 'Runs the group' },
  operator: { label: 'Operator', caption: 'Answers PPR' },
  moderator: { label: 'Moderator', caption: 'Reviews changes' },
};

async function signInAsRole(runtime: Runtime, role: DemoRole): Promise<void> {
  const email = getDemoEmail(role);
  await runtime.api.POST('/auth/request-code', { body: { email } });
  // Unmounts the navigator, so that no screen of the previous account stays open.
  usePreferences.setState({ hasAcceptedNotice: false });
  await runtime.session.endSession();
  await signIn(runtime, { email, code: DEMO_CODE });
  usePreferences.setState({ hasAcceptedNotice: true });
}

function RoleButtons({ runtime }: { runtime: Runtime }): ReactNode {
  const email = useStore(runtime.session.store, (state) => state.credentials?.profile.email);
  return DEMO_ROLES.map((role) => (
    <button
      key={role}
      className="row"
      aria-pressed={email === getDemoEmail(role)}
      onClick={() => signInAsRole(runtime, role).catch(showErrorToast)}
    >
      {ROLE_TEXTS[role].label}
      <small>{ROLE_TEXTS[role].caption}</small>
    </button>
  ));
}

export function DemoAccountsSection(): ReactNode {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    // The app reports a failed start.
    getRuntime(previewServices).then(setRuntime, () => undefined);
  }, []);
  return (
    <section>
      <h2>Sign in as</h2>
      {runtime && <RoleButtons runtime={runtime} />}
      <small>
        Or use {getDemoEmail('pilot')}, code {DEMO_CODE}.
      </small>
    </section>
  );
}
