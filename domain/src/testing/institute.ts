import {
  applyChanges,
  bookOf,
  deriveId,
  instantOf,
  newInstitute,
  planCommand,
  select,
  type Actor,
  type Book,
  type CommandType,
  type Id,
  type Instant,
  type PayloadOf,
  type Problem,
} from '..';

/** An institute in memory. Each command sees only the rows that it asks for, as on the server. */
export class TestInstitute {
  book: Book;
  now: Instant;
  readonly owner: Actor = { memberId: deriveId('owner'), role: 'owner' };
  private sent = 0;

  constructor(day: string) {
    this.now = instantOf(day, '17:00');
    const form = { name: 'Sunrise Classes', city: 'Pune', reminderHour: 10, language: 'en' } as const;
    this.book = bookOf({
      institutes: [newInstitute(deriveId('institute'), form, this.now)],
      members: [
        { id: deriveId('owner'), email: 'owner@example.com', name: 'Asha', role: 'owner', status: 'active' },
      ],
    });
  }

  goTo(day: string, time = '17:00'): void {
    this.now = instantOf(day, time);
  }

  try<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    { actor = this.owner, at = this.now, id = deriveId('command', this.sent++) } = {},
  ): { id: Id; problem?: Problem } {
    const plan = planCommand({ id, type, at, payload }, actor, this.now);
    const outcome = plan.run(select(this.book, plan.needs));
    if (!outcome.ok) return { id, problem: outcome.problem };
    this.book = applyChanges(this.book, outcome.changes);
    return { id };
  }

  /** Gives the command's id, which is the id of what it created. */
  do<Type extends CommandType>(
    type: Type,
    payload: PayloadOf<Type>,
    options?: { actor?: Actor; at?: Instant; id?: Id },
  ): Id {
    const { id, problem } = this.try(type, payload, options);
    if (problem) throw new Error(`${type} was refused: ${JSON.stringify(problem)}`);
    return id;
  }

  batch(fields: Partial<PayloadOf<'batch.create'>> = {}): Id {
    return this.do('batch.create', {
      name: 'Physics XI',
      weekdays: [1, 3],
      startTime: '17:00',
      endTime: '18:00',
      monthlyFee: '2000',
      ...fields,
    });
  }

  student(joinDate: string, batchIds: Id[], fields: Partial<PayloadOf<'student.create'>> = {}): Id {
    return this.do('student.create', {
      name: 'Ishaan Verma',
      parentPhone: '9000000011',
      joinDate,
      batchIds,
      ...fields,
    });
  }

  tutor(batchIds: Id[]): Actor {
    return {
      memberId: this.do('member.invite', { email: `tutor${this.sent}@example.com`, batchIds }),
      role: 'tutor',
    };
  }
}
