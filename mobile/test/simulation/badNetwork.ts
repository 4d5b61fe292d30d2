const apiError = (status, code) => new Response(JSON.stringify({ error: { code, message: code } }), { status });
const loginPage = (status) => new Response('<html><body>Acepta las condiciones del Wi-Fi</body></html>', { status });

/** A network that fails in every way we know of, until it is healed. It notes each write that the server took. */
export function badNetwork(dice) {
  const held = [];
  const taken = new Set();
  const later = () => new Promise((release) => held.push(release));
  let faultShare = 0.3;

  const faults = [
    () => Promise.reject(new TypeError('The request was lost')),
    (send) => send().then(() => Promise.reject(new TypeError('The reply was lost'))),
    (send) => Promise.all([send(), send()]).then(([, second]) => second),
    (send) => later().then(send),
    (send) => send().then((reply) => later().then(() => reply)),
    (send) => {
      void later().then(send);
      return Promise.reject(new TypeError('The request will arrive late'));
    },
    async () => apiError(429, 'throttled'),
    async () => apiError(503, 'unavailable'),
    async () => apiError(500, 'internal'),
    (send) => send().then(() => new Response('Bad Gateway', { status: 502 })),
    async () => loginPage(200),
    async () => loginPage(dice.pick([401, 403, 404])),
  ];

  const underWay = new Set();
  async function deliver(send) {
    const response = await send();
    const body = await response.arrayBuffer();
    const clientId = /^\{.*?"clientId":"([^"]+)"\}$|^\{"clientId":"([^"]+)"/.exec(Buffer.from(body).toString());
    if (response.ok && clientId) taken.add(clientId[1] ?? clientId[2]);
    return new Response(body, response);
  }

  return {
    taken,
    intercept(_request, send) {
      const tracked = () => {
        const delivery = deliver(send);
        underWay.add(delivery);
        return delivery.finally(() => underWay.delete(delivery));
      };
      return dice.chance(faultShare) ? dice.pick(faults)(tracked) : tracked();
    },
    releaseOne: () => held.splice(dice.below(held.length), 1)[0]?.(),
    async settle() {
      do await Promise.allSettled([...underWay, new Promise((turn) => setTimeout(turn))]);
      while (underWay.size > 0);
    },
    heal() {
      faultShare = 0;
      held.splice(0).forEach((release) => release());
    },
  };
}
