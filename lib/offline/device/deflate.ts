import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

export async function deflate(text: string): Promise<Uint8Array> {
  return deflateSync(strToU8(text), { level: 3, mem: 4 });
}

export async function inflate(bytes: Uint8Array): Promise<string> {
  return strFromU8(inflateSync(bytes));
}
