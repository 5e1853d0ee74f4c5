import axios from 'axios';
import { readFileSync } from 'node:fs';
import { plugIn } from '../../api/fakeServer/plugIn';
import { files } from '../../device/files';
import { storage } from '../../device/storage';
import { fileSystem } from '../../testing/doubles/fileSystem';
import { createPack } from '.';

test("the fake server's pack downloads, and its tile is one that a map accepts", async () => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
  const http = axios.create();
  plugIn(http);
  const bytes = readFileSync('mobile/api/fakeServer/tile.png');
  fileSystem.serve = async () => ({ status: 200, bytes });
  const api = {
    get: async (path) => (await http.get(path)).data,
    url: (url) => http.getUri({ url }),
  };
  const pack = createPack({ api, files, storage, now: () => 1000 });
  await pack.download({ onMobileData: false });
  expect(pack.store.getState()).toMatchObject({ error: null, installed: { tileCount: 43 } });
});
