import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { files } from '../device/files';
import { chooseFromGallery, takePhoto } from '../device/imagePicker';
import { keepPhoto } from '../device/photos';
import { choose, confirm } from '../stores/messages/dialog';
import {
  takeRecoveredAssets,
  useHasRecoveredAssets,
  whilePicking,
} from '../stores/drafts/photoPick';
import { showToast } from '../stores/messages/toast';
import { i18n } from '../utils/wording/i18n';
import { describeError } from '../utils/wording/problems';
import { useOneAtATime } from './useOneAtATime';

const NOTICE_MS = 9000;
const say = (key, values) => i18n.t(`adding.picker.${key}`, values);
const complain = (message) => showToast(message, { durationMs: NOTICE_MS, isError: true });

async function offerSettings(source) {
  const wantsSettings = await confirm({
    title: say(`${source}Refused`),
    message: say('refusedDetail'),
    confirmTitle: say('openSettings'),
  });
  if (wantsSettings) await openSettings().catch(() => complain(say('noSettings')));
}

async function askForAssets(home, limit) {
  const source = await choose({
    title: say('title'),
    options: [
      { value: 'camera', title: say('camera'), icon: 'camera-outline' },
      { value: 'gallery', title: say('gallery'), icon: 'images-outline' },
    ],
  });
  if (!source) return [];
  try {
    return await whilePicking(
      home,
      source === 'camera' ? takePhoto : () => chooseFromGallery(limit),
    );
  } catch (error) {
    if (/refused|permission/i.test(error.code)) await offerSettings(source);
    else complain(say(`${source}Failed`));
    return [];
  }
}

async function handOver(asset, { square, onPhoto }) {
  const photo = await keepPhoto(asset, { square });
  try {
    await onPhoto(photo);
  } catch (error) {
    await files.remove(photo.path);
    throw error;
  }
}

/** One at a time, to spare memory. A file that fails costs none of the others. */
async function handOverAll(assets, options) {
  const problems = new Set();
  let count = 0;
  for (const asset of assets) {
    if (count === options.limit) {
      problems.add(say('tooMany', { count }));
      break;
    }
    try {
      await handOver(asset, options);
      count++;
    } catch (error) {
      problems.add(say(error.code, { defaultValue: describeError(error) }));
    }
  }
  if (count > 0) options.onAdded?.(count);
  // Last, so that it replaces any toast of success.
  if (problems.size > 0) complain([...problems].join(' '));
}

/**
 * `pick()` asks for the camera or the gallery, gives up to `limit` photos to `onPhoto`, ready to
 * queue, and then calls `onAdded(count)`. It tells the driver of any failure itself.
 *
 * `home` is the arguments that navigate to this screen. If the app is closed behind the camera, it
 * reopens there, calls `onResume()` and finishes the pick.
 */
export function usePhotoPicker({ home, onResume, ...options }) {
  const [isPreparing, setPreparing] = useState(false);

  const pickFrom = useOneAtATime(async (getAssets) => {
    const assets = await getAssets();
    if (assets.length === 0) return;
    setPreparing(true);
    await handOverAll(assets, options);
    setPreparing(false);
  });

  const hasRecovered = useHasRecoveredAssets(home);
  const resume = useEffectEvent(() => {
    onResume?.();
    pickFrom(takeRecoveredAssets);
  });
  useEffect(() => {
    if (hasRecovered) resume();
  }, [hasRecovered]);

  const pick = () => pickFrom(() => askForAssets(home, options.limit));
  return { pick, isPreparing };
}
