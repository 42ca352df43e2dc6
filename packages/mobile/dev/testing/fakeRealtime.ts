import type { RealtimeEvents } from '../../src/data/api/generated';
import type { RealtimeListener } from '../../src/runtime/services';

export class FakeRealtime {
  private listener: RealtimeListener | undefined;

  readonly connect = (_token: string, listener: RealtimeListener): (() => void) => {
    this.listener = listener;
    return () => {
      this.listener = undefined;
    };
  };

  /** Delivers an event from a timer, as a socket would deliver it in a later task. */
  emit<Name extends keyof RealtimeEvents>(eventName: Name, payload: RealtimeEvents[Name]): void {
    setTimeout(() => this.listener?.onEvent(eventName, payload), 0);
  }

  reconnect(): void {
    setTimeout(() => this.listener?.onConnect(), 0);
  }
}
