import { useEffect, useState, useSyncExternalStore } from 'react';
import { MAILBOX, PROJECT_ID, PUSHES } from '../emulators/project.js';
import { LOGINS, PASSWORD } from '../seed/logins.js';
import { readCollection, readDeliveries } from '../standIns/emulatorQueries.js';
import { relaunchFrom } from './createBrowserPlatform.js';

const POLL_MS = 1000;
const POPULAR_SHOWS = { projectId: PROJECT_ID, collection: 'shows', orderBy: 'rank', most: 60 };

const useEmulatorData = (ports) => {
  const [data, setData] = useState({ mails: [], pushes: [], shows: [] });

  useEffect(() => {
    const load = (name, request) => request.then((list) => setData((rest) => ({ ...rest, [name]: list })), () => {});
    const poll = () => {
      load('mails', readDeliveries({ ports }, MAILBOX));
      load('pushes', readDeliveries({ ports }, PUSHES));
    };
    poll();
    load('shows', readCollection({ ports }, POPULAR_SHOWS));
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [ports]);

  return data;
};

const Section = ({ title, empty, children }) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children.length > 0 ? <ul>{children}</ul> : <p>{empty}</p>}
  </section>
);

const Mail = ({ to, subject, text, attachments = [] }) => (
  <li>
    <span>{to}<small>{subject}</small></span>
    <code>{text.match(/\d{6}/)}</code>
    {attachments.map(({ filename, content }) => (
      <a key={filename} download={filename} href={`data:application/json,${encodeURIComponent(content)}`}>{filename}</a>
    ))}
  </li>
);

const Tools = ({ ports, platform: { connectivity } }) => {
  const online = useSyncExternalStore(connectivity.subscribe, connectivity.current);
  const { mails, pushes, shows } = useEmulatorData(ports);

  return (
    <div className="tools">
      <label>
        <input type="checkbox" role="switch" checked={!online} onChange={() => connectivity.set(!online)} /> Offline
      </label>
      <p>Each tab is a phone of its own, and a reload is a relaunch.</p>
      <Section title="Logins">
        {LOGINS.map(({ email, about }) => (
          <li key={email}><span><code>{email}</code><small>{about}</small></span><code>{PASSWORD}</code></li>
        ))}
      </Section>
      <Section title="Mailbox" empty="Sign-in codes arrive here.">
        {mails.map((mail) => <Mail key={mail.id} {...mail} />)}
      </Section>
      <Section title="Pushes" empty="Reply to someone who allowed notifications.">
        {pushes.map(({ id, token, message }) => (
          <li key={id}>
            <span>{message.body}<small>{token}</small></span>
            <button onClick={() => relaunchFrom(message)}>Launch from it</button>
          </li>
        ))}
      </Section>
      <h2>Shows</h2>
      <p>{shows.map(({ title }) => title).join(' · ')}</p>
    </div>
  );
};

const DevPanel = (props) => {
  const [open, setOpen] = useState(() => matchMedia('(min-width: 900px)').matches);

  return (
    <details open={open} onToggle={({ target }) => setOpen(target.open)}>
      <summary aria-label="Dev panel">dev</summary>
      {open && <Tools {...props} />}
    </details>
  );
};

export default DevPanel;
