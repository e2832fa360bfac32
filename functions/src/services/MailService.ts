export interface MailMessage {
  to: string;
  /** A single line. */
  subject: string;
  /** Plain text. It must not be sent as HTML. */
  text: string;
}

export interface MailService {
  /** Resolves once the vendor accepts the message, and rejects otherwise. */
  send(message: MailMessage): Promise<void>;
}
