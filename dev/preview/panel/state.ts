/** What `npm run dev` tells the panel. */
export interface PanelState {
  password: string;
  logins: { email: string; name: string; role: string }[];
  applicants: { email: string; name: string }[];
  /** The newest first. */
  mail: { messageId: string; to: string; subject: string; text: string }[];
  inboxUrl: string;
}

export interface PanelActions {
  signIn(input: { email: string }): Promise<{ token: string }>;
  approve(input: { email: string }): Promise<unknown>;
  postJob(input: object): Promise<unknown>;
}
