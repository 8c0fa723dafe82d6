import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { SERVER_TIME_HEADER } from '@/lib/api/client';
import { MAX_SERVER_FAILURES } from '@/lib/offline/outbox/replay';
import type { Dice } from '@/scripts/dice';
import { count, type Tally } from './tally';

const FAULTS = [
  'lost request',
  'lost reply',
  'late request',
  'portal page',
  'expired token',
  '500 before the write',
  '500 after the write',
  'run of 500s',
] as const;
const FAULT_PERCENT = 35;

const http = axios.getAdapter('http');

interface Options {
  dice: Dice;
  tally: Tally;
  serverNow(): Date;
  dropsIdempotencyKeys: boolean;
  /** Runs after each write that reaches the server. */
  onDelivered(device: string, response: AxiosResponse): Promise<void>;
}

/** The path between the devices and the real server. */
export class Network {
  isFaulty = false;
  private failuresToCome = 0;
  private readonly late: (() => Promise<unknown>)[] = [];

  constructor(private readonly options: Options) {}

  adapterFor(device: string): AxiosAdapter {
    return (config) => this.carry(device, config);
  }

  /** A request that the device gave up on long ago arrives after all. */
  async deliverLateRequest(): Promise<boolean> {
    const deliver = this.late.shift();
    await deliver?.();
    return deliver !== undefined;
  }

  private async carry(device: string, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { dice, tally, serverNow } = this.options;
    const answer = (status: number, data: string, headers = {}): AxiosResponse => ({
      status,
      statusText: '',
      data,
      headers,
      config,
    });
    const failure = (): AxiosResponse =>
      answer(500, '{"code":"server_error","message":"Injected"}', { [SERVER_TIME_HEADER]: serverNow().toISOString() });

    if (!this.isFaulty) return this.deliver(device, config);
    if (this.failuresToCome-- > 0) return failure();
    const fault = dice.chance(FAULT_PERCENT) ? dice.pick(FAULTS) : undefined;
    if (fault) count(tally, `fault: ${fault}`);
    switch (fault) {
      case 'lost reply':
        await this.deliver(device, config);
        throw new Error(fault);
      case 'late request':
        this.late.push(() => this.deliver(device, config));
        throw new Error(fault);
      case 'lost request':
        throw new Error(fault);
      case 'portal page':
        return answer(200, '<html>Log in to the Wi-Fi</html>');
      case 'expired token':
        config.headers.Authorization = 'Bearer expired';
        return this.deliver(device, config);
      case 'run of 500s':
        this.failuresToCome = dice.below(MAX_SERVER_FAILURES + 1);
        return failure();
      case '500 before the write':
        return failure();
      case '500 after the write':
        await this.deliver(device, config);
        return failure();
      case undefined:
        return this.deliver(device, config);
    }
  }

  private async deliver(device: string, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const isWrite = config.headers.has('Idempotency-Key');
    if (this.options.dropsIdempotencyKeys) config.headers.set('Idempotency-Key', false);
    const response = await http({ ...config, proxy: false, signal: undefined });
    count(this.options.tally, `reply: ${response.status}`);
    if (isWrite) await this.options.onDelivered(device, response);
    return response;
  }
}
