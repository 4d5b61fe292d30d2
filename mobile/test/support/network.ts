import { hardware } from './hardware';

const { node } = globalThis;

export const server = JSON.parse(process.env.TEST_SERVER);

/** Each phone by its address. */
export const phones = new Map([[hardware.address, hardware]]);

export const sockets = new Set();

export function setOnline(online, phone = hardware) {
  phone.online = online;
  if (!online) sockets.forEach((socket) => socket.terminate());
  phone.networkListeners.forEach((listener) => listener());
}

/** A body that nobody reads would hold its socket, and with it Jest's worker, open. */
async function fetchWhole(url, init) {
  const response = await node.fetch(url, init);
  await response.clone().arrayBuffer();
  return response;
}

async function testFetch(url, init = {}) {
  if (url.startsWith(server.url)) return fetchWhole(url, init);
  const [, address, path] = /^(http:\/\/[^/]+)(.*)$/.exec(url);
  const phone = phones.get(address);
  if (!phone) throw new Error(`A request left for another host: ${url}`);
  if (!phone.online) throw new TypeError('Network request failed');
  const aborted = new Promise((_, reject) =>
    init.signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
  const send = () => fetchWhole(server.url + path, { ...init, signal: undefined });
  return Promise.race([phone.intercept({ method: init.method ?? 'GET', path }, send), aborted]);
}

class TestSocket extends node.WebSocket {
  constructor(url) {
    super(url.replace(/^ws:\/\/[^/]+/, server.url.replace('http', 'ws')));
    sockets.add(this);
    this.on('error', () => {});
    this.on('close', () => sockets.delete(this));
    if (!hardware.online) this.terminate();
  }
}

export function connectToServer() {
  const { Response, FormData, Blob, AbortController } = node;
  const globals = { Response, FormData, Blob, AbortController, fetch: testFetch, WebSocket: TestSocket };
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });
  }
}
