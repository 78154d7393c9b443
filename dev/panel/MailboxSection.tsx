import { type ReactNode, useState } from 'react';

import { showErrorToast } from '../../src/components/toast';
import { previewServices } from '../services/previewServices';

const VISIBLE_MESSAGE_COUNT = 3;

interface Message {
  id: string;
  to: string[];
  subject: string;
  html: string;
}

async function fetchMessages(): Promise<Message[]> {
  const response = await fetch(`${previewServices.serverUrl}/dev/mailbox`);
  return ((await response.json()) as { messages: Message[] }).messages;
}

export function MailboxSection(): ReactNode {
  const [messages, setMessages] = useState<Message[]>();
  return (
    <section>
      <div className="row">
        <h2>Mailbox</h2>
        <button onClick={() => fetchMessages().then(setMessages, showErrorToast)}>
          Check mail
        </button>
      </div>
      {messages?.length === 0 && <small>No mail yet.</small>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, subject, html }) => (
        <details key={id}>
          <summary>
            {subject}
            <small>{to.join(', ')}</small>
          </summary>
          <iframe title={subject} sandbox="" srcDoc={html} />
        </details>
      ))}
    </section>
  );
}
