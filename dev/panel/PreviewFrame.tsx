import type { ReactNode } from 'react';

import { DemoAccountsSection } from './DemoAccountsSection';
import { LocationSection } from './LocationSection';
import { MailboxSection } from './MailboxSection';

/** In a wide window, shows the app at phone size beside the dev panel. See preview.css. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="preview">
      <main className="phone">{children}</main>
      <aside className="panel" aria-label="Dev panel">
        <DemoAccountsSection />
        <LocationSection />
        <MailboxSection />
      </aside>
    </div>
  );
}
