import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { showOnMap } from '../../stores/map/view';
import { writes } from '../../stores/engine';
import { signIn } from '../../stores/account/session';
import { fileSystem } from '../../testing/doubles/fileSystem';
import { picker } from '../../testing/doubles/imagePicker';
import { press, see } from '../../testing/forms';
import {
  addDriver,
  addPhoto,
  addSpot,
  fakeServer,
  navigate,
  remountApp,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../../testing/renderApp';
import { openProfile } from '../../testing/steps';

const IMAGE = { width: 4032, height: 3024 };
const NOT_LOADED = 'This photo is not on the phone yet';
const LOST = 'The app was closed while you were adding a photo. Add it again.';

let driver;
let spot;

const openSpot = () => navigate('SpotDetail', { spotId: spot.id });

beforeEach(() => {
  driver = addDriver();
  spot = addSpot({}, driver);
});

afterEach(() => {
  jest.restoreAllMocks();
  picker.reset();
});

describe('when the system closes the app behind the camera', () => {
  // Only Android keeps the picture.
  const isKept = Platform.OS === 'android';
  const expectPhotos = () => waitFor(() => expect(fakeServer.db.photos).toHaveLength(+isKept));
  const expectScreen = (name) =>
    waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(isKept ? name : 'Map'));

  async function takePhoto(button) {
    picker.images = new Promise(() => {});
    await press(button);
    await press('Take a photo');
    picker.interrupted = [IMAGE];
  }

  beforeEach(() => renderApp({ driver }));

  test("a spot's photo is added once", async () => {
    await openSpot();
    await takePhoto('Add photo');
    await restartApp();
    await expectScreen('SpotDetail');
    await expectPhotos();

    picker.interrupted = [IMAGE];
    await restartApp();
    await openSpot();
    await sync();
    await expectPhotos();
  });

  test('the photo of a sign, begun in the preview, reaches its spot', async () => {
    act(() => showOnMap({ ...spot, spotId: spot.id }));
    await press('Now paid or forbidden');
    await takePhoto('Photo of the sign');
    await restartApp();
    await expectScreen('SpotDetail');
    await expectPhotos();
  });

  test('an avatar is set', async () => {
    await openProfile();
    await takePhoto('Add an avatar');
    await restartApp();
    await expectScreen('Profile');
    await waitFor(() => expect(Boolean(driver.call('GET', '/me').avatarUrl)).toBe(isKept));
  });

  test('an edit that had changed nothing yet reopens with the photo', async () => {
    await navigate('SpotForm', { spotId: spot.id });
    await press('Next');
    await takePhoto('Add photo');
    await restartApp();
    await expectScreen('SpotForm');
    await waitFor(() => expect(screen.queryAllByText('New photos · 1 of 5')).toHaveLength(+isKept));
  });

  test('a picture that is lost is asked for again, and the camera opens at the first try', async () => {
    await openSpot();
    await takePhoto('Add photo');
    picker.interrupted = null;
    await remountApp();
    await see(LOST);
    await press('Resume');

    picker.images = [IMAGE];
    await press('Add photo');
    await press('Take a photo');
    await waitFor(() => expect(fakeServer.db.photos).toHaveLength(1));
  });

  test('no picture is missed if the camera had not opened', async () => {
    await openSpot();
    await press('Add photo');
    await restartApp();
    expect(screen.queryByText(LOST)).toBeNull();
  });

  test('the picture never goes to another account', async () => {
    await openSpot();
    await takePhoto('Add photo');
    await act(() => signIn(addDriver().token));
    await restartApp();
    await openSpot();
    await sync();
    expect(fakeServer.db.photos).toEqual([]);
  });
});

describe('adding to a spot', () => {
  async function choose(images) {
    await renderApp({ driver });
    await openSpot();
    picker.images = images;
    await press('Add photo');
    await press('Choose from gallery');
  }

  test('a file that was left out is not hidden behind the good news', async () => {
    await choose([{}, IMAGE]);
    await waitFor(() => expect(fakeServer.db.photos).toHaveLength(1));
    await see(/A file is damaged/);
  });

  test('a photo that cannot be queued costs no other, and leaves no file', async () => {
    jest.spyOn(writes, 'addPhoto').mockRejectedValueOnce({ code: 'storage_full' });
    await choose([IMAGE, IMAGE]);
    await see(/the phone is out of space/);
    await sync();
    await waitFor(() =>
      expect([fakeServer.db.photos.length, fileSystem.urisIn('outbox').length]).toEqual([1, 0]),
    );
  });
});

describe('a picker that gives no photo', () => {
  const CAMERA = 'Take a photo';
  const GALLERY = 'Choose from gallery';

  async function pickWith(source, state, button = 'Add photo') {
    Object.assign(picker, { images: [IMAGE], allowsCamera: true, failure: null }, state);
    await press(button);
    await press(source);
  }

  test('says why in Spot detail, and the next try works', async () => {
    await renderApp({ driver });
    await openSpot();
    for (const state of [{ allowsCamera: false }, { failure: 'ERR_USER_REJECTED_PERMISSIONS' }]) {
      await pickWith(CAMERA, state);
      await see('No access to the camera');
      await press('Cancel');
    }
    await pickWith(CAMERA, { failure: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' });
    await see(/The camera did not give a photo/);
    await pickWith(GALLERY, { failure: 'ERR_FAILED_TO_READ_IMAGE' });
    await see(/That could not be opened/);
    await pickWith(GALLERY, { allowsCamera: false });
    await waitFor(() => expect(fakeServer.db.photos).toHaveLength(1));
  });

  test('leads from the avatar to the settings, and says so if they do not open', async () => {
    jest.spyOn(Linking, 'openSettings').mockRejectedValue(new Error('No such activity'));
    await renderApp({ driver });
    await openProfile();
    await pickWith(GALLERY, { failure: 'ERR_USER_REJECTED_PERMISSIONS' }, 'Add an avatar');
    await see('No access to your photos');
    await press('Open settings');
    expect(await see(/Settings did not open/)).toBeOnTheScreen();
  });
});

describe('the carousel', () => {
  let photos;
  const expectShown = (url) =>
    waitFor(() => {
      const { uri } = screen.getByLabelText('Photo 1').props.source;
      expect(uri).toMatch(url.replaceAll('/', '_'));
    });

  beforeEach(async () => {
    photos = [addPhoto(spot, driver), addPhoto(spot, driver)];
    await renderApp();
  });

  test('shows thumbnails first, fetches only the photo in view, and keeps it for offline', async () => {
    const { serve } = fileSystem;
    const asked = [];
    let letThrough;
    const slowLine = new Promise((resolve) => (letThrough = resolve));
    fileSystem.serve = async (url) => {
      asked.push(new URL(url).pathname);
      if (!url.includes('thumbnail')) await slowLine;
      return serve(url);
    };
    await openSpot();
    await expectShown(photos[0].thumbnailUrl);
    letThrough();
    await expectShown(photos[0].url);
    expect(asked).not.toContain(photos[1].url);

    await setOnline(false);
    await restartApp();
    await openSpot();
    await expectShown(photos[0].url);
  });

  test('turns by the width of its frame, which on Android is no whole number', async () => {
    await openSpot();
    await screen.findByLabelText('Photo 1');
    const carousel = () => screen.UNSAFE_getByType(Carousel);
    const layout = { width: 970 / 2.75, height: 190 };
    fireEvent(carousel(), 'layout', { nativeEvent: { layout } });
    expect(carousel().props.itemSize).toBe(layout.width);
  });

  test('says that a photo did not come, and fetches it again at the next sync', async () => {
    const { serve } = fileSystem;
    fileSystem.serve = async () => ({ status: 503, bytes: [] });
    await openSpot();
    await see(NOT_LOADED);
    fileSystem.serve = serve;
    await sync();
    await expectShown(photos[0].url);
  });
});
