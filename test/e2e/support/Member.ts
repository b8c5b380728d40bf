import { dayOf, rosterOn, type Id, type Mark, type PayloadOf, type Role } from '@takhti/domain';
import { Staff } from '../../../dev/demo/Staff';
import type { DevServer } from '../../../dev/server/devServer';
import { TEST_LOGINS, testTokenFor } from '../../../dev/testLogins';

/** Arranges a test's data by real commands. Whatever needs a date gets the test's today. */
export class Member extends Staff {
  private families = 0;
  private readonly server: DevServer;

  constructor(server: DevServer) {
    super(server.url, server.now);
    this.server = server;
  }

  static signedIn(server: DevServer, email: string) {
    return new Member(server).signIn(testTokenFor(email));
  }

  private get today() {
    return dayOf(this.server.now());
  }

  /** Each gets a parent phone of their own: 9000000001, 9000000002 and so on. */
  async students(names: string[], batchIds: Id[], fields: Partial<PayloadOf<'student.create'>> = {}) {
    const ids: Id[] = [];
    for (const name of names) {
      const parentPhone = String(9_000_000_000 + ++this.families);
      ids.push(await this.student(this.today, batchIds, { name, parentPhone, ...fields }));
    }
    return ids;
  }

  /** Whoever has no mark here is present. */
  async sheet(batchId: Id, marks: Record<Id, Mark> = {}, { date = this.today, notify = true } = {}) {
    const roster = rosterOn(await this.freshBook(), batchId, date).map(({ id }) => id);
    return this.do('sheet.save', {
      batchId,
      date,
      marks,
      untouched: roster.filter((id) => !marks[id]),
      notify,
    });
  }

  payment(studentId: Id, amount: number | string, fields: Partial<PayloadOf<'payment.record'>> = {}) {
    return this.do('payment.record', { studentId, amount, date: this.today, mode: 'cash', ...fields });
  }

  async test(batchId: Id, scores: Record<Id, number | null>, fields: Partial<PayloadOf<'test.create'>> = {}) {
    const testId = await this.do('test.create', {
      batchId,
      title: 'Unit test',
      date: this.today,
      maxMarks: 20,
      ...fields,
    });
    await this.do('scores.save', { testId, scores });
    return testId;
  }

  /** Invites a colleague, who then signs in. */
  async tutor(batchIds: Id[], { email = TEST_LOGINS.tutor.email, role = 'tutor' as Role } = {}) {
    await this.do('member.invite', { email, role, batchIds });
    return Member.signedIn(this.server, email);
  }
}
