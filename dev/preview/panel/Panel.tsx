import { tokens } from '../standins/tokens';
import { usePanel } from './usePanel';

interface Props {
  url: string;
  onSignedIn: () => void;
  onTestPush: () => void;
}

export function Panel({ url, onSignedIn, onTestPush }: Props) {
  const { state, actions, busy, run, notice } = usePanel(url);

  async function signIn(email: string) {
    const { token } = await actions.signIn({ email });
    await tokens.set(token);
    onSignedIn();
  }

  const row = (title: string, detail: string, action: string, work: () => unknown, done: string) => (
    <li key={detail}>
      <div>
        <b>{title}</b>
        <small>{detail}</small>
      </div>
      <button disabled={busy} aria-label={`${action}: ${title}`} onClick={() => run(work, done)}>
        {action}
      </button>
    </li>
  );

  return (
    <aside aria-label="Development panel">
      <h1>Development panel</h1>
      <p role="status">{notice ?? 'Not part of the app. Open a second tab to be a second person.'}</p>
      {state && (
        <div className="columns">
          <section>
            <h2>
              Test logins <small>Password: {state.password}</small>
            </h2>
            <ul>
              {state.logins.map(({ name, role, email }) =>
                row(`${name}, ${role}`, email, 'Sign in', () => signIn(email), `This tab is now ${name}.`),
              )}
            </ul>

            <h2>Couriers awaiting approval</h2>
            <ul>
              {state.applicants.map(({ name, email }) =>
                row(name, email, 'Approve', () => actions.approve({ email }), `${name} is approved.`),
              )}
              {state.applicants.length === 0 && <li>Nobody is waiting. Apply from the Courier tab.</li>}
            </ul>

            <h2>Events</h2>
            <ul>
              {row(
                'Sample job',
                'Posted on the demo campus',
                'Post',
                () => actions.postJob({}),
                'A job is posted.',
              )}
              {row('Test push', 'Delivered to the app in this tab', 'Send', onTestPush, 'A push is sent.')}
            </ul>
          </section>
          <section>
            <h2>
              Inbox
              <a href={state.inboxUrl} target="_blank" rel="noreferrer">
                All mail
              </a>
            </h2>
            <ul>
              {state.mail.map(({ messageId, to, subject, text }, index) => (
                <li key={messageId}>
                  <details open={index === 0}>
                    <summary>
                      <b>{subject}</b>
                      <small>To {to}</small>
                    </summary>
                    <pre>{text.trim()}</pre>
                  </details>
                </li>
              ))}
              {state.mail.length === 0 && <li>Sign-in codes and notices appear here.</li>}
            </ul>
          </section>
        </div>
      )}
    </aside>
  );
}
