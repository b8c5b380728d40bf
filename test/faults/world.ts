import { dayOf, deriveId, type Id } from '@takhti/domain';
import { range } from 'es-toolkit';
import type { ApiUser } from '../support/apiUser';
import type { TestServer } from '../support/testServer';
import { Device } from './device';
import { Dice } from './dice';
import { Line, type Arrivals } from './line';

/** A week offline from here crosses into a month that has not been billed. */
export const FIRST_DAY = '2026-04-26';

const STAFF = ['asha@example.com', 'vikram@example.com', 'tutor@example.com'];

export interface Phone {
  email: string;
  device: Device;
  line: Line;
  /** The step until which it has no signal. */
  offlineUntil: number;
}

/** One institute on the real server, three phones, and a record of what their users were told. */
export class World {
  readonly dice: Dice;
  readonly phones: Phone[] = [];
  readonly arrivals: Arrivals = new Map();
  /** What the app called saved, less what its user has since dismissed or replaced. */
  readonly promised = new Map<Id, { phone: Phone; type: string; payload }>();
  /** Every id under which a user tried to save, whatever came of it. */
  readonly attempted = new Set<Id>();
  /** Requests that the real server answered with a 5xx. */
  readonly crashes: string[] = [];
  readonly counts: Record<string, number> = {};
  step = 0;
  /** An owner at a computer that never fails. */
  office!: ApiUser;
  batchIds: Id[] = [];
  tutorId!: Id;

  private constructor(
    readonly server: TestServer,
    private readonly seed: number,
  ) {
    this.dice = new Dice(seed);
  }

  static async create(server: TestServer, seed: number): Promise<World> {
    const world = new World(server, seed);
    await world.furnish();
    for (const email of STAFF) world.phones.push(await world.newPhone(email));
    return world;
  }

  get now() {
    return this.server.now;
  }

  count(event: string): void {
    this.counts[event] = (this.counts[event] ?? 0) + 1;
  }

  private async furnish() {
    const office = (this.office = await this.server.owner('office@example.com'));
    // Fixed ids keep rows in the same order from one run of a seed to the next.
    const create = (type, payload) => office.do(type, payload, { id: deriveId(JSON.stringify(payload)) });
    for (const [name, monthlyFee] of Object.entries({ Physics: '2000', Maths: '1225', English: '750.50' })) {
      const timetable = { weekdays: range(7), startTime: '17:00', endTime: '18:00' };
      this.batchIds.push(await create('batch.create', { name, monthlyFee, ...timetable }));
    }
    for (const index of range(6)) {
      await create('student.create', {
        name: `Student ${index}`,
        parentPhone: `900000000${index % 5}`,
        joinDate: dayOf(this.now).replace(/\d\d$/, '01'),
        batchIds: this.batchIds.filter((_, batch) => batch !== index % 3),
      });
    }
    for (const email of STAFF.slice(0, 2)) await create('member.invite', { email, role: 'owner' });
    this.tutorId = await create('member.invite', { email: STAFF[2], batchIds: this.batchIds.slice(0, 2) });
  }

  private async newPhone(email: string): Promise<Phone> {
    const line = new Line(this);
    const newId = () => {
      const id = deriveId(this.seed, this.attempted.size);
      this.attempted.add(id);
      return id;
    };
    const device = await Device.signedIn(email, {
      apiUrl: this.server.url,
      adapter: line.adapter,
      now: () => this.now,
      newId,
    });
    line.faultRate = 30;
    return { email, device, line, offlineUntil: 0 };
  }
}

/** Gives up, with undefined, if the app is killed first. */
export const untilKilled = <Value>({ device }: Phone, work: Promise<Value>) =>
  Promise.race([work, device.killed]);
