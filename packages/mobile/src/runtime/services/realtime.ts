export interface RealtimeListener {
  onConnect(): void;
  onEvent(eventName: string, payload: unknown): void;
  /** The server refused the token or closed the connection of a revoked session. */
  onUnauthorized(): void;
}
