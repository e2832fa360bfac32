import {createRoot} from 'react-dom/client';
import {TEST_LOGINS} from '../../logins';
import {MailOutbox} from './MailOutbox';
import {PhoneFrame} from './PhoneFrame';
import './workbench.css';

createRoot(document.getElementById('workbench') ?? document.body).render(
  <main>
    <PhoneFrame
      name="member"
      title="Member’s phone"
      email={TEST_LOGINS.member.email}
    />
    <PhoneFrame
      name="staff"
      title="Staff phone"
      email={TEST_LOGINS.staff.email}
    />
    <aside>
      <h1>Workbench</h1>
      <h2>Award points</h2>
      <ol>
        <li>On the member’s phone, tap Show my QR.</li>
        <li>On the staff phone, tap Scan. Its camera sees the other screen.</li>
        <li>Tap 2, 5 and Award.</li>
      </ol>
      <MailOutbox />
    </aside>
  </main>,
);
