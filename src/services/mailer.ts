export interface MailDraft {
  to: string;
  subject: string;
  body: string;
}

export interface Mailer {
  /** A build setting. */
  supportAddress: string;
  /** Opens the draft for the user to send. False if the phone has no app that can. */
  compose(draft: MailDraft): Promise<boolean>;
}
