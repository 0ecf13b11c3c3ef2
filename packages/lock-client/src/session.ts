import {
  type Answer,
  type Cancel,
  type Clock,
  type Command,
  type CommandReply,
  type CourierReply,
  type CourierRequest,
  type Credential,
  type Greeting,
  KEEP_ALIVE_MS,
  type Link,
  LOCK_SERVICE,
  type LockMessage,
  lockMessage,
  MessageReceiver,
  MessageSender,
  type Radio,
  signCommand,
  Turns,
  verifyReply,
} from '@smart-lock/protocol';
import { onAbort, unlessAborted } from './time-limit';

/** Two keep-alives and some slack: a lock that owes a reply and is silent for this long has lost something. */
const SILENCE_MS = 2.2 * KEEP_ALIVE_MS;
/** The lock's timer may run this much slower than ours, which adds up on a link that is held for long. */
const CLOCK_TOLERANCE = 0.0005;

/** `no_reply` and `unrecognised` both mean that the command was written, and that nothing is proven. */
export type Attempt = Answer | 'not_written' | 'no_reply' | 'unrecognised';

export interface SessionListener {
  onNews(): void;
  onClose(): void;
}

interface Waiter {
  isAnswer(message: LockMessage): boolean;
  resolve(message: LockMessage | undefined): void;
}

/** One link to one lock. On any doubt it closes, since a new link starts from a known state. */
export class Session {
  isOpen = true;
  greeting: Greeting | undefined;
  private link: Link | undefined;
  private sender: MessageSender | undefined;
  private challenge = { value: '', heardAt: 0 };
  private lastId = 0;
  private sending = 0;
  private cancelSilence: Cancel | undefined;
  private readonly commands = new Turns();
  private readonly waiters = new Set<Waiter>();
  private readonly receiver = new MessageReceiver(lockMessage);

  constructor(
    private readonly clock: Clock,
    private readonly listener: SessionListener,
  ) {}

  /** Gives the lock's greeting, or closes. */
  async open(radio: Radio, deviceId: string, signal: AbortSignal): Promise<Greeting | undefined> {
    const greeted = this.expect((message) => 'hello' in message);
    const listener = { onPacket: (packet: Uint8Array) => this.receive(packet), onClose: () => this.close() };
    this.link = await radio.connect(deviceId, LOCK_SERVICE, listener, signal).catch(() => undefined);
    if (this.link && this.isOpen) {
      this.sender = new MessageSender(this.link);
      this.watchSilence();
      await unlessAborted(greeted, signal);
    }
    if (this.sender && this.greeting && this.isOpen) return this.greeting;
    this.link?.close();
    this.close();
    return undefined;
  }

  /** `deadline` is in monotonic time. Commands take turns, because each reply brings the next challenge. */
  command(
    credential: Credential,
    command: Omit<Command, 'timeLeftMs'>,
    deadline: number,
    signal: AbortSignal,
  ): Promise<Attempt> {
    let isWritten = false;
    const attempt = this.commands.take(async (): Promise<Attempt> => {
      if (!this.isOpen || signal.aborted) return 'not_written';
      const { value, heardAt } = this.challenge;
      const timeLeftMs = (deadline - heardAt) * (1 - CLOCK_TOLERANCE);
      const { request, replyKey } = signCommand(credential, value, { ...command, timeLeftMs });
      const replied = this.expect((message) => 'ok' in message);
      const stopListening = onAbort(signal, () => this.close());
      isWritten = true;
      this.send((sender) => sender.sendUrgently(request));
      const reply = (await replied) as CommandReply | undefined;
      stopListening();
      const answer = reply && verifyReply(replyKey, reply);
      if (answer) return answer;
      this.close();
      return reply?.err === 'unauthorized' && !reply.mac ? 'unrecognised' : 'no_reply';
    });
    return unlessAborted(attempt, signal).then(
      (result) => result ?? (isWritten ? 'no_reply' : 'not_written'),
    );
  }

  /** Undefined if the link ended or the signal aborted first. */
  async ask(request: CourierRequest, signal: AbortSignal): Promise<CourierReply | undefined> {
    if (!this.isOpen || signal.aborted) return undefined;
    const id = ++this.lastId;
    const replied = this.expect((message) => 'id' in message && message.id === id);
    this.send((sender) => sender.send({ ...request, id }));
    return unlessAborted(replied as Promise<CourierReply | undefined>, signal);
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.cancelSilence?.();
    this.link?.close();
    for (const waiter of this.waiters) waiter.resolve(undefined);
    this.waiters.clear();
    this.listener.onClose();
  }

  private expect(isAnswer: Waiter['isAnswer']): Promise<LockMessage | undefined> {
    return new Promise((resolve) => this.waiters.add({ isAnswer, resolve }));
  }

  private send(write: (sender: MessageSender) => Promise<void>): void {
    if (!this.sender) return this.close();
    this.sending += 1;
    this.watchSilence();
    write(this.sender).then(
      () => {
        this.sending -= 1;
        this.watchSilence();
      },
      () => this.close(),
    );
  }

  private receive(packet: Uint8Array): void {
    if (!this.isOpen) return;
    const received = this.receiver.receive(packet);
    if (received === 'malformed') return this.close();
    if (received !== 'incomplete') this.handle(received.message);
    this.watchSilence();
  }

  private handle(message: LockMessage): void {
    if ('hello' in message) {
      this.greeting = message;
      this.challenge = { value: message.challenge, heardAt: this.clock.monotonic() };
    }
    if ('ok' in message) this.challenge = { value: message.next, heardAt: this.clock.monotonic() };
    const waiter = [...this.waiters].find(({ isAnswer }) => isAnswer(message));
    if (waiter) {
      this.waiters.delete(waiter);
      waiter.resolve(message);
    } else if ('ok' in message) this.close();
    else if ('news' in message && !('id' in message)) this.listener.onNews();
  }

  private watchSilence(): void {
    this.cancelSilence?.();
    if (!this.isOpen || !this.sender || this.waiters.size === 0 || this.sending > 0) return;
    this.cancelSilence = this.clock.after(SILENCE_MS, () => this.close());
  }
}
