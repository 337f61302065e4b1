import type {ClientMessage, ServerMessage} from '@/api/generated';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

type Listener = (event: object) => void;

/** The client's end of `/events`. It opens or fails in a microtask. */
export class FakeWebSocket {
  readonly url: string;
  readonly sentMessages: ClientMessage[] = [];
  readyState = CONNECTING;
  onopen: Listener | null = null;
  onmessage: Listener | null = null;
  onclose: Listener | null = null;

  constructor(url: string, isReachable: boolean) {
    this.url = url;
    Promise.resolve().then(() => (isReachable ? this.open() : this.close()));
  }

  get isOpen(): boolean {
    return this.readyState === OPEN;
  }

  send(data: string): void {
    if (this.readyState === CONNECTING) {
      throw new Error('send was called before the socket opened');
    }
    const message: ClientMessage = JSON.parse(data);
    this.sentMessages.push(message);
    if (message.type === 'authenticate') {
      Promise.resolve().then(() => this.receive({type: 'authenticated'}));
    }
  }

  receive(message: ServerMessage): void {
    if (this.isOpen) {
      this.onmessage?.({data: JSON.stringify(message)});
    }
  }

  close(): void {
    if (this.readyState !== CLOSED) {
      this.readyState = CLOSED;
      Promise.resolve().then(() => this.onclose?.({}));
    }
  }

  private open() {
    if (this.readyState === CONNECTING) {
      this.readyState = OPEN;
      this.onopen?.({});
    }
  }
}
