export interface PushMessage {
  title: string;
  body: string;
  /** Comes back unchanged when the notification is tapped. */
  data: Record<string, unknown>;
}

export type PushHandler = (message: PushMessage) => void;

export interface PushGateway {
  /** Asks for permission and gives the device's token, or null where there is none. Never rejects. */
  register(): Promise<string | null>;
  /** A push arrived while the app was open. Returns a function that stops listening. */
  onMessage(handler: PushHandler): () => void;
  /** Raises a local notification, which does not reach `onMessage`. */
  show(message: PushMessage): Promise<void>;
  /** A notification was tapped, including the one that launched the app. */
  onTap(handler: PushHandler): () => void;
  /** Removes every notification, so that the phone's next user sees none. */
  clear(): Promise<void>;
}
