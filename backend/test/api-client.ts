import { randomUUID } from 'node:crypto';

export interface Answer {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** A field given as undefined is left out of the form. */
export type ScanForm = Record<string, Buffer | string | undefined>;

export const PHOTO = Buffer.from('the bytes of a photo');
export const PREMIUM = { isPremium: true, plan: 'weekly', expiresAt: null, inTrial: false };
export const CORRECTION = {
  title: 'Pendleton wool shirt',
  brand: 'Pendleton',
  era: null,
  condition: 'good',
  category: 'vintage_clothing',
};

export function scanForm(fields: ScanForm = {}): FormData {
  const form = new FormData();
  const all: ScanForm = { item: PHOTO, category: 'vintage_clothing', scanId: randomUUID(), ...fields };
  for (const [name, value] of Object.entries(all)) {
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([new Uint8Array(value)]), `${name}.jpg`);
  }
  return form;
}

/** Calls the API over HTTP as one account, or as nobody. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  static async signUp(url: string, entitlement?: object): Promise<ApiClient> {
    const client = new ApiClient(url, (await new ApiClient(url).call('POST', '/account')).body.token);
    if (entitlement) await client.setEntitlement(entitlement);
    return client;
  }

  async call(method: string, path: string, init: RequestInit = {}): Promise<Answer> {
    const headers = { ...(this.token && { authorization: `Bearer ${this.token}` }), ...init.headers };
    const response = await fetch(this.url + path, { ...init, method, headers });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  send(method: string, path: string, body: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    return this.call(method, path, {
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    });
  }

  scan(fields?: ScanForm, init?: RequestInit): Promise<Answer> {
    return this.call('POST', '/scans/analyze', { body: scanForm(fields), ...init });
  }

  reprice(scanId: string, changes: object = {}): Promise<Answer> {
    return this.send('POST', '/scans/reprice', { scanId, ...CORRECTION, ...changes });
  }

  setEntitlement(entitlement: object): Promise<Answer> {
    return this.send('PUT', '/account/entitlement', entitlement);
  }

  async quota(): Promise<{ date: string; used: number; limit: number }> {
    return (await this.call('GET', '/quota')).body;
  }

  async used(): Promise<number> {
    return (await this.quota()).used;
  }
}

/** Such as `200` or `429 daily_limit`. */
export function outcome({ status, body }: Answer): string {
  return [status, body.error].filter(Boolean).join(' ');
}

/** Sends `count` requests at once, and counts each outcome. */
export async function tally(
  count: number,
  request: (index: number) => Promise<Answer>,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => request(index)));
  for (const name of answers.map(outcome)) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}
