import type {PushMessage} from '../../../domain/push/types';

export interface PushRecipient {
  userId: string;
  /** One token per registered device. It may be empty. */
  pushTokens: string[];
}

/** The server's side of a push vendor. */
export interface PushService {
  /** `recipients` holds 1 to 500 members, all opted in to the category. */
  send(message: PushMessage, recipients: PushRecipient[]): Promise<void>;
}
