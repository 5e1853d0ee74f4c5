import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { rejectAsFull } from './errors';
import { createLocks } from './locks';

const NAME = 'free-parking-map';
// AsyncStorage would use localStorage here, which stops at 5 MB.
const values = createStore(NAME, 'values');
const otherTabs = new BroadcastChannel(NAME);

async function write(entries) {
  await setMany(entries, values).catch(rejectAsFull);
  otherTabs.postMessage(entries.map(([key]) => key));
}

export const storage = {
  get: async (key) => (await get(key, values)) ?? null,
  getMany: async (wanted) => (await getMany(wanted, values)).map((text) => text ?? null),
  set: (key, text) => write([[key, text]]),
  setMany: write,
  async remove(unwanted) {
    if (unwanted.length === 0) return;
    await delMany(unwanted, values);
    otherTabs.postMessage(unwanted);
  },
  keys: () => keys(values),
  // Browsers share locks between tabs only on HTTPS and localhost.
  lock: navigator.locks
    ? (name, task) => navigator.locks.request(name, () => task())
    : createLocks(),
  watch(listener) {
    const hear = ({ data }) => listener(data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
