import {
  asSent,
  namingMessages,
  queueOf,
  writePassages,
  writeText,
  type Book,
  type Id,
  type Mark,
  type Message,
} from '..';
import { TestInstitute } from '../testing/institute';

type Options = Parameters<TestInstitute['do']>[2];

/** For tests: an institute on Monday 1 June 2026, with one batch and one student who owes ₹2,000. */
export class TestDesk extends TestInstitute {
  readonly physics: Id;
  readonly ishaan: Id;

  constructor(student: Parameters<TestInstitute['student']>[2] = {}) {
    super('2026-06-01');
    this.physics = this.batch();
    this.ishaan = this.student('2026-06-01', [this.physics], student);
  }

  get messages(): Message[] {
    return [...this.book.messages.values()];
  }

  withStatus(status: Message['status']): Message[] {
    return this.messages.filter((message) => message.status === status);
  }

  /** What each phone number would be sent now. */
  get texts(): string[] {
    return queueOf(this.book, true).whatsApp.map(({ messages }) => writeText(this.book, messages));
  }

  mark(mark: Mark, options?: Options, studentId = this.ishaan): void {
    this.do(
      'sheet.save',
      { batchId: this.physics, date: '2026-06-01', marks: { [studentId]: mark }, untouched: [] },
      options,
    );
  }

  pay(amount: string, studentId = this.ishaan): Id {
    return this.do('payment.record', { studentId, amount, date: '2026-06-01', mode: 'upi' });
  }

  /** Hands over the whole queue, as a phone that holds `seen` shows it. */
  sendAll(options?: Options, seen: Book = this.book): void {
    const passages = queueOf(seen, true).whatsApp.flatMap(({ messages }) =>
      asSent(writePassages(seen, messages)),
    );
    this.do('message.handOver', { status: 'sent', passages }, options);
  }

  act(
    type: 'message.discard' | 'message.putBack' | 'email.retry' | 'email.toWhatsApp',
    messages: Message[],
    options?: Options,
  ): void {
    this.do(type, namingMessages(messages), options);
  }
}
