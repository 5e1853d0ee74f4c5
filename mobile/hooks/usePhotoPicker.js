import { openSettings } from 'expo-linking';
import { chooseFromGallery, takeInterruptedPick, takePhoto } from '../device/imagePicker';
import { keepPhoto } from '../device/photos';
import { choose, confirm } from '../stores/dialog';
import { showToast } from '../stores/toast';
import { i18n } from '../utils/i18n';
import { describeError } from '../utils/problems';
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

async function askForAssets(limit) {
  const source = await choose({
    title: say('title'),
    options: [
      { value: 'camera', title: say('camera'), icon: 'camera-outline' },
      { value: 'gallery', title: say('gallery'), icon: 'images-outline' },
    ],
  });
  if (!source) return [];
  try {
    return await (source === 'camera' ? takePhoto() : chooseFromGallery(limit));
  } catch (error) {
    if (/refused|permission/i.test(error.code)) await offerSettings(source);
    else complain(say(`${source}Failed`));
    return [];
  }
}

/** One at a time, to spare memory. A file that fails costs none of the others. */
async function keepAll(assets, { limit, square }, onPhoto) {
  const problems = new Set();
  let count = 0;
  for (const asset of assets) {
    if (count === limit) {
      problems.add(say('tooMany', { count }));
      break;
    }
    try {
      onPhoto(await keepPhoto(asset, { square }));
      count++;
    } catch (error) {
      problems.add(say(error.code, { defaultValue: describeError(error) }));
    }
  }
  if (problems.size > 0) complain([...problems].join(' '));
}

/**
 * Gives `pickPhotos({ limit, square? })`, which asks for the camera or the gallery and resolves to
 * photos that are ready to queue. It tells the driver of any failure itself. Further options:
 * `onChosen()` as the slow part begins, `onPhoto(photo)` as each is done, and `interrupted`, which
 * asks nothing and finishes a pick that Android cut short by closing the app.
 */
export function usePhotoPicker() {
  const pick = useOneAtATime(async (options, onPhoto) => {
    const assets = await (options.interrupted
      ? takeInterruptedPick()
      : askForAssets(options.limit));
    if (assets.length > 0) options.onChosen?.();
    await keepAll(assets, options, onPhoto);
  });

  return async function pickPhotos(options) {
    const photos = [];
    await pick(options, (photo) => {
      photos.push(photo);
      options.onPhoto?.(photo);
    });
    return photos;
  };
}
