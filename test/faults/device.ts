import type { CommandType, Id, Instant, PayloadOf } from '@takhti/domain';
import { randomUUID } from 'node:crypto';
import {
  openClient,
  selectAttention,
  selectBook,
  selectPendingIds,
  type Client,
  type Ports,
} from '../../app/src/store';
import { Disk } from './disk';

type Options = Pick<Ports, 'apiUrl' | 'adapter'> & {
  /** The true time. */
  now(): Instant;
  newId?(): Id;
  /** Another device's, for a second tab. */
  disk?: Disk;
};

function mustSucceed(result) {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.problem)}`);
  return result;
}

/** The app's own store and sync code with no screens and no timers: it syncs and stores its cache when told. */
export class Device {
  client!: Client;
  readonly disk: Disk;
  /** How far this device's clock is ahead. */
  skew = 0;
  /** Settles when the app is killed. */
  killed!: Promise<void>;
  private run = { dead: true, die() {} };

  constructor(private readonly options: Options) {
    this.disk = options.disk ?? new Disk();
  }

  /** A device that has signed in, pulled and stored its cache. */
  static async signedIn(idToken: string, options: Options): Promise<Device> {
    const device = new Device(options);
    await device.restart();
    await device.signIn(idToken);
    return device;
  }

  get dead() {
    return this.run.dead;
  }
  get state() {
    return this.client.store.getState();
  }
  get book() {
    return selectBook(this.state);
  }
  get unsynced() {
    return selectPendingIds(this.state).size;
  }
  get attention() {
    return selectAttention(this.state);
  }

  /** Kills the app without warning, and starts it on what it had stored. */
  async restart(): Promise<void> {
    this.run.die();
    this.killed = new Promise((resolve) => {
      const run = {
        dead: false,
        die() {
          run.dead = true;
          resolve();
        },
      };
      this.run = run;
    });
    const now = () => this.options.now() + this.skew;
    this.client = await openClient({ newId: randomUUID, ...this.options, ...this.disk.open(this.run), now });
  }

  async signIn(idToken: string): Promise<void> {
    mustSucceed(await this.client.signIn(idToken));
    await this.sync();
  }

  async sync(): Promise<void> {
    mustSucceed(await this.client.sync());
    await this.client.checkpoint();
  }

  /** Gives the command's id. */
  async save<Type extends CommandType>(type: Type, payload: PayloadOf<Type>): Promise<Id> {
    return mustSucceed(await this.client.save(type, payload)).id;
  }
}
