import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {MailService} from './MailService';
import type {MediaStore} from './MediaStore';
import type {PushService} from './PushService';

/** What an entry point injects. A service that the venue lacks is null. */
export interface ServerServices {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Mailed links use this, never the request's forgeable Host header. */
  getFunctionsUrl(): string;
  /** The buttons of the magic link's page. */
  appLinks: Array<{label: string; prefix: string}>;
  mail: MailService | null;
  push: PushService | null;
  media: MediaStore | null;
}

export interface ServerContext extends ServerServices {
  auth: Auth;
  db: Firestore;
}
