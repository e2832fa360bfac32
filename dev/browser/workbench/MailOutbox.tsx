import {useEffect, useState, type FC} from 'react';
import {MAGIC_LINK_PATH} from '../../../domain/links';
import type {MailMessage} from '../../../functions/src/services/MailService';
import {ignoreError} from '../../../src/utils/ignoreError';
import {getOrigin, PROJECT_ID, type StackAddress} from '../../stackSettings';

/** Defined by the build. */
declare const STACK_ADDRESS: StackAddress;

const POLL_INTERVAL_MS = 1500;
const RESET_LINKS_URL = `${getOrigin(
  STACK_ADDRESS,
  'auth',
)}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const usePolledJson = <Body,>(url: string): Body | undefined => {
  const [body, setBody] = useState<Body>();
  useEffect(() => {
    const timer = setInterval(
      () =>
        fetch(url)
          .then(response => response.json())
          .then(setBody, ignoreError),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [url]);
  return body;
};

const MagicLinkMail: FC<MailMessage> = ({to, subject, text}) => {
  const pageUrl = /^http\S+/m.exec(text)?.[0] ?? '';
  const appUrl = `/${MAGIC_LINK_PATH}${new URL(pageUrl).search}`;
  return (
    <article>
      <h3>{subject}</h3>
      <p>To {to}</p>
      <a href={appUrl} target="member">
        Open on the member’s phone
      </a>
      <a href={appUrl} target="staff">
        Open on the staff phone
      </a>
      <a href={pageUrl} target="_blank" rel="noreferrer">
        See the link’s page
      </a>
    </article>
  );
};

export const MailOutbox: FC = () => {
  const messages = usePolledJson<MailMessage[]>('/dev-api/mail') ?? [];
  // Firebase Auth sends password resets itself, and its emulator lists them.
  const resets =
    usePolledJson<{oobCodes: Array<{email: string; oobLink: string}>}>(
      RESET_LINKS_URL,
    )?.oobCodes ?? [];
  return (
    <section aria-label="Mail outbox">
      <h2>Mail outbox</h2>
      {messages.length + resets.length === 0 && (
        <p>No mail yet. Sign out and ask for a magic link.</p>
      )}
      {messages
        .map((message, index) => <MagicLinkMail key={index} {...message} />)
        .reverse()}
      {resets.map(({email, oobLink}) => (
        <article key={oobLink}>
          <h3>Reset your password</h3>
          <p>To {email}</p>
          <a
            href={`${oobLink}&newPassword=new-password`}
            target="_blank"
            rel="noreferrer">
            Set it to “new-password”
          </a>
        </article>
      ))}
    </section>
  );
};
