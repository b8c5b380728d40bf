import type { CommandEnvelope, Id, Instant, Verdict } from '@takhti/domain';
import axios, { type AxiosAdapter } from 'axios';
import type { Dice } from './dice';

const http = axios.getAdapter('http');

export interface Arrival {
  command: CommandEnvelope;
  verdict: Verdict;
  at: Instant;
}

/** What the server said of each command the first time that it saw it, in that order, heard or not. */
export type Arrivals = Map<Id, Arrival>;

function judged(config, { status, data }): [CommandEnvelope, Verdict][] {
  if (
    config.method !== 'post' ||
    !['/sync', '/payments'].includes(config.url) ||
    ![200, 422].includes(status)
  )
    return [];
  const [sent, reply] = [JSON.parse(config.data), JSON.parse(data)];
  if (config.url === '/sync') return sent.commands.map((command, index) => [command, reply.verdicts[index]]);
  const { id, at, ...payload } = sent;
  return [
    [
      { id, at, type: 'payment.record', payload },
      { ...reply, id, ok: status === 200 },
    ],
  ];
}

const FAULTS = {
  lostRequest: 3,
  lostReply: 6,
  cutReply: 1,
  repeatedAtOnce: 2,
  repeatedLater: 3,
  arrivesLate: 2,
  tooFast: 1,
  unavailable: 1,
  gatewayTimeout: 2,
  captivePortal: 2,
};

const PORTAL_PAGE = '<!doctype html><title>Free Wi-Fi</title><form>Accept the terms</form>';

/** A poor connection between one phone and the real server. */
export class Line {
  connected = true;
  /** The share of requests, in percent, that meet a fault. */
  faultRate = 0;
  /** Happens once, after the server has answered the next request and before the phone hears. */
  meanwhile?: () => Promise<unknown>;
  onSignedOut?: () => void;
  /** Requests that are stuck somewhere and may yet arrive. */
  readonly stuck = [];

  constructor(
    private readonly world: {
      dice: Dice;
      arrivals: Arrivals;
      now: Instant;
      count(event: string): void;
      crashes: string[];
    },
  ) {}

  async deliver(config) {
    const response = await http({ ...config, signal: undefined });
    if (response.status >= 500) this.world.crashes.push(`${config.method} ${config.url}`);
    for (const [command, verdict] of judged(config, response)) {
      if (!this.world.arrivals.has(command.id))
        this.world.arrivals.set(command.id, { command, verdict, at: this.world.now });
    }
    return response;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const response = await this.carry(config);
    const { meanwhile } = this;
    this.meanwhile = undefined;
    await meanwhile?.();
    if (!response) throw new Error('Network Error');
    if (response.status === 401 && response.data !== PORTAL_PAGE) this.onSignedOut?.();
    return response;
  };

  private async carry(config) {
    const { dice } = this.world;
    if (!this.connected) return undefined;
    if (!dice.percent(this.faultRate)) return this.deliver(config);

    const page = (status, data) => ({
      status,
      statusText: '',
      headers: { 'content-type': 'text/html' },
      config,
      data,
    });
    const fault = dice.weighted(FAULTS);
    this.world.count(fault);
    if (fault === 'repeatedLater' || fault === 'arrivesLate') this.stuck.push(config);
    if (fault === 'lostRequest' || fault === 'arrivesLate') return undefined;
    if (fault === 'tooFast') return page(429, 'Too Many Requests');
    if (fault === 'unavailable') return page(dice.pick([500, 502, 503]), 'Unavailable');
    if (fault === 'captivePortal') return page(dice.pick([200, 200, 401, 511]), PORTAL_PAGE);

    const response = await this.deliver(config);
    if (fault === 'lostReply') return undefined;
    if (fault === 'cutReply') return { ...response, data: response.data.slice(0, response.data.length / 2) };
    if (fault === 'gatewayTimeout') return page(504, 'Gateway Timeout');
    return fault === 'repeatedAtOnce' ? this.deliver(config) : response;
  }
}
