import {
  type Command,
  COMMAND_DEADLINE_MS,
  type CommandRequest,
  type Credential,
  type Link,
  LOCK_SERVICE,
  type LockMessage,
  lockMessage,
  MessageReceiver,
  MessageSender,
  type Radio,
  signCommand,
} from '@smart-lock/protocol';

/** A client with no manners: it writes whatever it is told to, and keeps all that it hears. */
export class RawClient {
  readonly heard: LockMessage[] = [];
  isOpen = true;
  private readonly sender: MessageSender;

  private constructor(readonly link: Link) {
    this.sender = new MessageSender(link);
  }

  static async connect(
    radio: Radio,
    deviceId: string,
    signal = new AbortController().signal,
  ): Promise<RawClient> {
    const receiver = new MessageReceiver(lockMessage);
    const early: LockMessage[] = [];
    let client: RawClient | undefined;
    const listener = {
      onPacket(packet: Uint8Array): void {
        const received = receiver.receive(packet);
        if (typeof received === 'object') (client?.heard ?? early).push(received.message);
      },
      onClose(): void {
        if (client) client.isOpen = false;
      },
    };
    client = new RawClient(await radio.connect(deviceId, LOCK_SERVICE, listener, signal));
    client.heard.push(...early);
    return client;
  }

  get challenge(): string {
    const challenges = this.heard.map((message) =>
      'next' in message ? message.next : 'hello' in message && message.challenge,
    );
    return challenges.findLast((challenge) => challenge !== false) ?? '';
  }

  /** The last thing heard that was a reply. */
  get reply(): LockMessage | undefined {
    return this.heard.findLast((message) => 'ok' in message || 'id' in message);
  }

  sign(credential: Credential, command: Pick<Command, 'cmd' | 'nonce'> & Partial<Command>): CommandRequest {
    return signCommand(credential, this.challenge, {
      source: 'app',
      timeLeftMs: COMMAND_DEADLINE_MS,
      ...command,
    }).request;
  }

  send(message: object): Promise<void> {
    return this.sender.send(message);
  }
}
