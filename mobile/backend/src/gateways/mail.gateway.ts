export interface Mail {
  /** The same for every attempt at one message. */
  id: string;
  to: string;
  subject: string;
  text: string;
}

export interface MailGateway {
  /** Throws when the message was not taken, so that its job is tried again. */
  send(mail: Mail): Promise<void>;
}
