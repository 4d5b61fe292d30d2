import { hardware } from '../../test/support/hardware';

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    const report = () => listener({ isConnected: hardware.online });
    const { networkListeners } = hardware;
    networkListeners.add(report);
    report();
    return () => networkListeners.delete(report);
  },
};
