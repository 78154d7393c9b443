import type { ReactNode } from 'react';

import { DemoAccountsSection } from './DemoAccountsSection';
import { LocationSection } from './LocationSection';
import { MailboxSection } from './MailboxSection';
import { AppMark } from '../../src/components/illustrations/AppMark';
import './panel.css';

/** In a wide window, shows the app at phone size beside the dev panel. See preview.css. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="preview">
      <main className="phone">{children}</main>
      <aside className="panel" aria-label="Dev panel">
        <header>
          <AppMark size={44} />
          <div>
            <h1>Chocks preview</h1>
            <small>The phone app, with sample data</small>
          </div>
        </header>
        <DemoAccountsSection />
        <LocationSection />
        <MailboxSection />
      </aside>
    </div>
  );
}
