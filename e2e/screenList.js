import path from 'node:path';
import { buildSync } from 'esbuild';
import { createInstance } from 'i18next';

/** The app's modules are written for a bundler, so Node cannot import them as they are. */
async function readTexts(language) {
  const entryPoints = [path.join(import.meta.dirname, '../mobile/locales', language, 'index.js')];
  const [file] = buildSync({ entryPoints, bundle: true, format: 'esm', write: false }).outputFiles;
  return (await import(`data:text/javascript,${encodeURIComponent(file.text)}`)).default;
}

const [en, ru] = [await readTexts('en'), await readTexts('ru')];
const i18n = createInstance();
await i18n.init({ resources: { en: { translation: en }, ru: { translation: ru } } });

/** A text whose key is missing shows as that key. */
export const TEXT_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+`);

/**
 * Every screen as `[link, its title, a text that shows only once it has its content]`.
 * `spot` is another driver's, which the visitor has checked, commented on and saved.
 */
export function listScreens({ role, language, isOnline, spot, own, comment }) {
  const t = i18n.getFixedT(language);
  const app = t('common.appName');
  const isGuest = role === 'guest';
  const mine = (text) => (isGuest ? t('profile.guest.title') : text);
  const form = (title, forGuest) => [t(title, { step: 1 }), t(isGuest ? forGuest : 'adding.next')];
  const work = isOnline ? spot.description : t('common.errors.network');
  const reports = isOnline ? comment.text : t('common.errors.network');
  return {
    map: ['/', app, t('map.filters.confirmedOnly')],
    search: ['/search', app, t('search.prompt')],
    favourites: ['/favourites', app, isGuest ? t('search.favourites.empty') : spot.address],
    profile: ['/profile', app, mine(t('profile.counts.spots'))],
    add: ['/spot-form', ...form('adding.addTitle', 'adding.signInTitle')],
    edit: [`/spot-form?spotId=${own.id}`, ...form('adding.editTitle', 'adding.signInToEdit')],
    spot: [`/spot/${spot.id}`, t('spot.title'), spot.description],
    nearby: ['/nearby', t('map.nearby.title'), spot.address],
    parkingTime: ['/parking-time', t('trust.when.title'), t('trust.when.hint')],
    legend: ['/legend', t('map.legend.title'), t('map.legend.cluster')],
    district: ['/district/hamovniki', 'Хамовники', own.address],
    signIn: ['/sign-in', t('profile.signIn.title'), t('profile.signIn.sendCode')],
    password: ['/password', t('profile.password.title'), mine(t('profile.password.new'))],
    mySpots: ['/my-spots', t('profile.spots.title'), mine(own.address)],
    favouriteName: [
      `/favourite-name/${spot.id}`,
      t('saved.name.title'),
      mine(t('saved.name.hint')),
    ],
    myChecks: ['/my-checks', t('profile.checks.title'), mine(spot.address)],
    myComments: ['/my-comments', t('profile.comments.title'), mine(comment.text)],
    about: ['/about', t('profile.about.title'), t('profile.about.description')],
    offlineData: ['/offline-data', t('map.data.title'), t('map.data.map')],
    waiting: ['/waiting', t('sync.waiting.title'), t('sync.waiting.empty')],
    report: [
      `/report/spot/${spot.id}`,
      t('moderation.report.titles.spot'),
      t('moderation.report.about'),
    ],
    driver: [
      `/driver/${spot.authorId}`,
      t('moderation.driver.title'),
      role === 'moderator' ? work : t('moderation.queue.moderatorsOnly'),
    ],
    moderation: [
      '/moderation-queue',
      t('moderation.queue.title'),
      role === 'moderator' ? reports : t('moderation.queue.moderatorsOnly'),
    ],
  };
}
