/** The phone's WebSocket. Each stays connecting until a test accepts it. */
export class FakeWebSocket {
  static readonly OPEN = 1;
  static all: FakeWebSocket[] = [];

  readonly url: string;
  readonly sent: unknown[] = [];
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.all.push(this);
  }

  send(text: string): void {
    this.sent.push(JSON.parse(text));
  }

  close(code = 1000): void {
    this.readyState = 3;
    this.onclose?.({ code });
  }

  accept(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
    this.deliver({ type: 'ready' });
  }

  deliver(event: object): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
