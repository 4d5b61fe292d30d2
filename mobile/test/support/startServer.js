const { require: requireTs } = require('tsx/cjs/api');

module.exports = async () => {
  const { launchServer } = requireTs('../../../testing/server.ts', module.filename);
  globalThis.testServer = await launchServer({ mail: true });
  process.env.TEST_SERVER = JSON.stringify(globalThis.testServer);
};
