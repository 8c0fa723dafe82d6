// The same bytes as on a phone, by the browser's own code, which has no tables to build at launch.

const through = (content: BodyInit, step: GenericTransformStream): Response =>
  new Response(new Response(content).body?.pipeThrough(step));

export async function deflate(text: string): Promise<Uint8Array> {
  return new Uint8Array(await through(text, new CompressionStream('deflate-raw')).arrayBuffer());
}

export function inflate(bytes: Uint8Array): Promise<string> {
  return through(bytes as Uint8Array<ArrayBuffer>, new DecompressionStream('deflate-raw')).text();
}
