import { hardware } from '../test/support/hardware';

export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Standalone,
  get expoConfig() {
    return { scheme: 'miplan', version: '0.0.0', extra: { apiUrl: hardware.address } };
  },
};
