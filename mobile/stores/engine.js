import { readDistrictCollection } from '@free-parking-map/rules';
import districtCollection from '@free-parking-map/rules/districts.geo.json';
import { useStore } from 'zustand';
import { http } from '../api/http';
import { files } from '../device/files';
import { newId } from '../device/ids';
import { network } from '../device/network';
import { storage } from '../device/storage';
import { tokenStore } from '../device/token';
import { createEngine } from '../offline/engine';
import { forgetOldNews, noteNews } from './account/news';

export const engine = createEngine({
  storage,
  files,
  tokenStore,
  network,
  http,
  newId,
  onNews: noteNews,
  bundledDistricts: readDistrictCollection(districtCollection),
  timers: {
    now: () => Date.now(),
    // Nobody can set it, but it stands still while the phone sleeps.
    uptime: () => performance.now(),
    setTimeout: (task, ms) => setTimeout(task, ms),
    clearTimeout: (timer) => clearTimeout(timer),
  },
});

engine.store.subscribe(({ now }, before) => now !== before.now && forgetOldNews(now));

export const { writes, api, syncNow, clearSpotCopy, readSpotAddresses } = engine;
export const startEngine = engine.start;

export const useEngineState = (selector) => useStore(engine.store, selector);
