import { type ReactNode, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useLogbookOwnerEmail } from '../../state/logbook/records';

export function SignInScreen(): ReactNode {
  const ownerEmail = useLogbookOwnerEmail();
  const [email, setEmail] = useState(ownerEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      ownerEmail={ownerEmail}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
