/** Keeps the latest `maxCount` messages in memory. A message's sequence number counts from 0 and never changes. */
export class MessageLog<Message> {
  /** Oldest first. */
  readonly messages: Message[] = [];
  private droppedCount = 0;

  constructor(private readonly maxCount = Infinity) {}

  findMessage(sequence: number): Message | undefined {
    return this.messages[sequence - this.droppedCount];
  }

  listNewestFirst(): (Message & { sequence: number })[] {
    return this.messages
      .map((message, index) => ({
        ...message,
        sequence: this.droppedCount + index,
      }))
      .reverse();
  }

  protected addMessage(message: Message): void {
    this.messages.push(message);

    if (this.messages.length > this.maxCount) {
      this.messages.shift();
      this.droppedCount++;
    }
  }
}
