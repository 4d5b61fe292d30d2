const { execFileSync } = globalThis.node.require('node:child_process');
const withoutCloudBackup = globalThis.node.require(`${__dirname}/../plugins/withoutCloudBackup.js`);

const template = globalThis.node.require.resolve('expo/template.tgz');
const delegate = execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift']).toString();

async function prebuilt(contents) {
  const { mods } = withoutCloudBackup({ name: 'Mi Plan', slug: 'miplan' });
  return (await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } })).modResults.contents;
}

test("prebuild has iOS leave the app's documents out of backups before the app starts, once", async () => {
  const contents = await prebuilt(delegate);
  expect(contents).toMatch(/\) -> Bool \{\n {4}var documentsFolder[^]*isExcludedFromBackup = true[^]*startReactNative/);
  expect(await prebuilt(contents)).toBe(contents);
});

test('an app delegate of another shape stops the build', async () => {
  await expect(prebuilt('class AppDelegate {}')).rejects.toThrow('no launch method');
});
