import { startFakeBackend, startRealBackend } from '../../offline/testing/backends';

/**
 * Runs the tests that `defineTests` defines on the real server and on the fake one. Before each,
 * `receive` gets the `backend`, two new drivers, and the `author`'s `spot` with its `path`.
 */
export function describeOnBothServers(receive, defineTests) {
  describe.each([
    ['the real server', startRealBackend],
    ['the fake server', startFakeBackend],
  ])('%s', (name, start) => {
    let backend;
    beforeAll(async () => (backend = await start()));
    afterAll(() => backend.stop());
    beforeEach(async () => {
      const [author, other] = [await backend.signIn(), await backend.signIn()];
      const spot = await author.addSpot();
      receive({ backend, author, other, spot, path: `/spots/${spot.id}` });
    });

    defineTests();
  });
}
