import { startFakeBackend } from './testing/backends';
import { createDevice, LINKS, onCalls } from './testing/device';

let anna, boris, phone;
beforeEach(async () => {
  const backend = await startFakeBackend();
  [anna, boris] = [await backend.signIn(), await backend.signIn()];
  phone = await (await createDevice(backend).launch()).signIn(anna);
});

test("a change of password that got no answer is never repeated as the next driver's", async () => {
  phone.link = onCalls(/^PUT \/me\/password/, LINKS.losesAnswer);
  await expect(phone.engine.savePassword({ password: 'Anna’s secret' })).rejects.toThrow();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.link = onCalls(/^GET \/me$/, (config, forward) => released.then(() => forward(config)));
  const slowCall = phone.engine.api.get('/me');

  await phone.signIn(boris);
  release();
  await expect(slowCall).rejects.toMatchObject({ status: 401 });
  await phone.settle();
  expect(await boris.read('/me')).toMatchObject({ hasPassword: false });
});

test('a profile that a kill left after signing out goes at the next launch', async () => {
  const holdsAddress = () => [...phone.disk.values.values()].join().includes(anna.email);
  phone.disk.beforeWrite = (key) => {
    if (!key.startsWith('account/')) return undefined;
    phone.kill();
    return new Promise(() => {});
  };
  await phone.unlessKilled(phone.engine.signOut());
  expect(holdsAddress()).toBe(true);
  await phone.launch();
  expect([phone.state().session.accountId, holdsAddress()]).toEqual([null, false]);
});
