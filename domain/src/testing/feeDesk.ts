import { sortBy } from 'es-toolkit';
import { expectedOf, outstandingOf, dayOf, read, type Id, type Month } from '..';
import { TestInstitute } from './institute';

/** One student in Physics XI at ₹2,000, with Maths XI at ₹2,400 to move to. */
export class FeeDesk extends TestInstitute {
  readonly physics = this.batch();
  readonly maths = this.batch({ name: 'Maths XI', monthlyFee: '2400' });
  readonly studentId: Id;

  constructor(today = '2026-04-01', joinDate = today) {
    super(today);
    this.studentId = this.student(joinDate, [this.physics]);
  }

  get owed(): number {
    return Number(outstandingOf(this.book, this.studentId));
  }

  get dues() {
    return sortBy(read(this.book).where('dues', 'studentId', this.studentId), ['month', 'label']);
  }

  /** What each batch or charge expects for a month. */
  billed(month: Month): Record<string, number> {
    const dues = this.dues.filter((due) => due.month === month);
    return Object.fromEntries(dues.map((due) => [due.label, Number(expectedOf(due))]));
  }

  seat(batchId: Id) {
    const { studentId } = this;
    const spells = read(this.book).where('enrolments', 'studentId', studentId);
    return { studentId, enrolmentId: spells.find((it) => it.batchId === batchId && !it.endDate)?.id ?? '' };
  }

  pay(amount: number): Id {
    return this.do('payment.record', {
      studentId: this.studentId,
      amount,
      date: dayOf(this.now),
      mode: 'cash',
    });
  }

  void(paymentId: Id): void {
    this.do('payment.void', { studentId: this.studentId, paymentId, reason: 'Cheque bounced' });
  }

  billAhead(through: Month): void {
    this.do('dues.billAhead', { studentId: this.studentId, through });
  }

  join(batchId: Id, startDate: string): void {
    this.do('enrolment.add', { studentIds: [this.studentId], batchId, startDate });
  }

  leave(batchId: Id, endDate: string): void {
    this.do('enrolment.end', { ...this.seat(batchId), endDate });
  }

  move(from: Id, batchId: Id, startDate: string): void {
    this.do('enrolment.move', { ...this.seat(from), batchId, startDate });
  }

  skip(month: Month, payer: { studentId?: Id; batchId?: Id } = {}) {
    return { skipId: this.do('month.skip', { ...payer, month, reason: 'Summer break' }), month };
  }

  open(day: string): void {
    this.goTo(day);
    this.do('dues.generate', {});
  }
}
