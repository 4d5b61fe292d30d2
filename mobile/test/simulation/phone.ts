import { apiCaller } from '../../../testing/clinic';
import { phones, server, setOnline } from '../support/network';

let launches = 0;

/** The app's real stores and services in a module registry of their own, as in a process of their own. */
function loadApp(storage) {
  let app;
  jest.isolateModules(() => {
    const { hardware } = jest.requireActual('../support/hardware');
    Object.assign(hardware, storage, { address: `http://launch-${launches++}.test` });
    phones.set(hardware.address, hardware);
    const paths = ['stores/session', 'stores/outbox', 'stores/records', 'services/sync', 'services/submit'];
    paths.push('services/phoneData', 'services/sendUploads', 'services/mealLogging');
    app = Object.assign({ hardware }, ...paths.map((path) => jest.requireActual(`../../src/${path}`)));
  });
  return app;
}

export function simulatedPhone({ email, password }, intercept, stored = {}) {
  const storage = { files: new Map(), keychain: new Map(), intercept, ...stored };
  let stopSync = () => {};

  const phone = {
    app: null,
    dead: true,
    kill() {
      if (phone.dead) return;
      phone.dead = true;
      stopSync();
      phone.app.hardware.online = false;
      phone.app.hardware.beforeStorage = () => {
        throw new Error('The app is no longer running');
      };
      phone.app.beginEra();
      phone.app.sessionStore.setState({ session: null });
    },
    /** Ends the app at a coming storage step, leaving `tornAt` bytes if that step is a write. */
    killAfter(steps, tornAt) {
      phone.app.hardware.beforeStorage = (action) => {
        if (steps-- > 0) return undefined;
        phone.kill();
        if (action === 'write') return tornAt;
        throw new Error('The app was ended');
      };
    },
    /** Launches and signs in as needed. */
    async wake() {
      if (phone.dead) {
        phone.app = loadApp(storage);
        phone.dead = false;
        stopSync = phone.app.keepInSync();
        await phone.app.launch();
      }
      if (phone.app.sessionStore.getState().session) return;
      phone.app.hardware.beforeStorage = () => {};
      await phone.app.startSession(await apiCaller(server.url)('POST', '/auth/link', { email, password }));
    },
    setOnline: (online) => setOnline(online, phone.app.hardware),
    view: () => phone.app.recordsStore.getState().view,
    outbox: () => phone.app.outboxStore.getState(),
  };
  return phone;
}
