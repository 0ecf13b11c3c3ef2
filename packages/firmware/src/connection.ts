import {
  type CommandReply,
  type CommandRequest,
  KEEP_ALIVE_MS,
  type Link,
  type LockMessage,
  type LockRequest,
  lockRequest,
  MessageReceiver,
  MessageSender,
  newChallenge,
  PROTOCOL_VERSION,
  signReply,
} from '@smart-lock/protocol';
import { answerCommand, type Challenge } from './commands';
import type { CourierDesk } from './courier-desk';
import type { Lock } from './lock';

/** A well-made client has a command and two syncs open at most. One that floods the lock is dropped. */
const MAX_OPEN_REQUESTS = 8;

/** One client, from its greeting to its last reply. */
export class Connection {
  readonly openedAt: number;
  lastHeardAt: number;
  hasBeenServed = false;
  private openRequests = 0;
  private challenge: Challenge | undefined;
  private toldNews: number;
  private readonly sender: MessageSender;
  private readonly receiver = new MessageReceiver(lockRequest);

  constructor(
    readonly link: Link,
    private readonly lock: Lock,
    private readonly desk: CourierDesk,
    private readonly onIdle: () => void,
  ) {
    this.openedAt = this.lastHeardAt = lock.ports.clock.monotonic();
    this.toldNews = lock.memory.state.news;
    this.sender = new MessageSender(link);
    void this.send({
      hello: PROTOCOL_VERSION,
      lock: lock.hardwareId,
      clock: !lock.memory.time.now().lost,
      challenge: this.issueChallenge(),
    });
  }

  get isBusy(): boolean {
    return this.openRequests > 0;
  }

  receive(packet: Uint8Array): void {
    this.lastHeardAt = this.lock.ports.clock.monotonic();
    const received = this.receiver.receive(packet);
    if (received === 'incomplete') return;
    if (this.openRequests >= MAX_OPEN_REQUESTS) return this.link.close();
    this.openRequests += 1;
    this.answer(received === 'malformed' ? undefined : received.message)
      .catch(this.lock.ports.onError)
      .finally(() => {
        this.openRequests -= 1;
        this.lastHeardAt = this.lock.ports.clock.monotonic();
        this.tellNews();
        this.onIdle();
      });
  }

  /** News waits for open requests, so that it is never in a reply's way. */
  tellNews(): void {
    const { news } = this.lock.memory.state;
    if (this.isBusy || news === this.toldNews) return;
    this.toldNews = news;
    void this.send({ news });
  }

  private async answer(request: LockRequest | undefined): Promise<void> {
    if (!request) return this.send({ ok: false, err: 'malformed', next: this.issueChallenge() });
    if (!('id' in request)) return this.send(await this.keepAlive(this.command(request)));
    const reply = await this.keepAlive(this.desk.answer(request)).catch((error: unknown) => {
      this.lock.ports.onError(error);
      return { err: 'failed' } as const;
    });
    if ('news' in reply) this.toldNews = reply.news;
    return this.send({ id: request.id, ...reply });
  }

  private async command(request: CommandRequest): Promise<CommandReply> {
    const { challenge } = this;
    this.challenge = undefined;
    const answered = challenge && (await answerCommand(this.lock, request, challenge));
    if (!answered) return { ok: false, err: 'unauthorized', next: this.issueChallenge() };
    if (request.cmd !== 'status') this.hasBeenServed = true;
    return signReply(answered.replyKey, answered.answer, this.issueChallenge());
  }

  private issueChallenge(): string {
    const { randomBytes, clock } = this.lock.ports;
    this.challenge = { value: newChallenge(randomBytes), issuedAt: clock.monotonic() };
    return this.challenge.value;
  }

  private async keepAlive<T>(work: Promise<T>): Promise<T> {
    const { clock } = this.lock.ports;
    const tick = (): void => {
      void this.send({ wait: true });
      cancel = clock.after(KEEP_ALIVE_MS, tick);
    };
    let cancel = clock.after(KEEP_ALIVE_MS, tick);
    try {
      return await work;
    } finally {
      cancel();
    }
  }

  /** A link that cannot be written to is over; its client will ask again on another. */
  private send(message: LockMessage): Promise<void> {
    const sent = 'ok' in message ? this.sender.sendUrgently(message) : this.sender.send(message);
    return sent.catch(() => this.link.close());
  }
}
