export interface Mail {
  /** Stays the same when sending is retried, so that a mailbox can drop a duplicate. */
  id?: string;
  /** Replaces the display name of the sender. The address stays the deployment's. */
  fromName?: string;
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}
