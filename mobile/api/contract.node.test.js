import { randomUUID } from 'node:crypto';
import { MODERATOR_EMAIL, newSpot } from '../../server/testing/client.js';
import { createDevice, LINKS, onCalls } from '../offline/testing/device';
import { describeOnBothServers } from './testing/bothServers';

const outcome = ({ status, data }) => [status, data.error?.code].filter(Boolean).join(' ');
const fieldsOf = (item) => Object.keys(item).sort().join(' ');

let backend, author, other, spot, path;
const receive = (given) => ({ backend, author, other, spot, path } = given);

describeOnBothServers(receive, () => {
  test('gives comments, profiles and pages the same fields', async () => {
    expect(fieldsOf(await other.addComment(spot, 'Fine'))).toBe(
      'authorId authorName createdAt editedAt id spotId status text',
    );
    expect(fieldsOf(await other.read('/me'))).toBe(
      'avatarUrl counts createdAt deletedAt displayName email hasDefaultName hasPassword id role',
    );
    expect(fieldsOf(await other.read('/spots'))).toBe(
      'districtsVersion epoch hasMore reset serverTime spots syncedAt',
    );
  });

  test('refuses with the same codes', async () => {
    const check = () => other.call('POST', `${path}/checks`, { id: randomUUID(), verdict: 'free' });
    const answers = [
      await backend.guest('POST', '/spots', newSpot()),
      await author.call('POST', '/spots', newSpot({ address: ' ' })),
      await author.call('POST', '/spots', newSpot({ lat: 59.9, lon: 30.3 })),
      await author.call('POST', '/spots', newSpot({ lat: spot.lat, lon: spot.lon })),
      await other.call('POST', '/spots', newSpot({ id: spot.id })),
      await other.call('PATCH', path, { kind: 'park' }),
      await other.call('GET', '/moderation/reports'),
      await other.call('GET', `/spots/${randomUUID()}`),
      await check().then(check),
    ];
    expect(answers.map(outcome)).toEqual([
      '401 unauthorized',
      '400 invalid',
      '422 outside_moscow',
      '409 duplicate_nearby',
      '409 id_taken',
      '403 forbidden',
      '403 forbidden',
      '404 not_found',
      '429 check_too_soon',
    ]);
  });

  test('a delta holds only changes, and a deleted spot only as a tombstone', async () => {
    const { syncedAt } = await other.read('/spots');
    await author.call('DELETE', path);
    const { data } = await backend.guest('GET', '/spots', { updatedAfter: syncedAt });
    expect(data.spots).toEqual([{ id: spot.id, status: 'deleted', updatedAt: expect.any(String) }]);
  });

  test('a phone is sent spots packed by the real server, and plain by the fake one', async () => {
    const pages = [];
    const keepPage = (config, forward) =>
      forward(config).then((answer) => pages.push(answer.data) && answer);
    const phone = await createDevice(backend, { link: onCalls(/^GET \/spots/, keepPage) }).launch();
    const isFake = Boolean(backend.db);
    const { spots } = isFake ? pages[0] : JSON.parse(pages[0]);
    expect(spots.at(-1)).toHaveProperty(isFake ? 'comments' : 'details');
    expect(await phone.spot(spot.id)).toEqual(spot);
  });

  test('three reports hide a comment from all but its author, until it is restored', async () => {
    const { id: targetId } = await author.addComment(spot, 'Buy tyres');
    for (const driver of [other, await backend.signIn(), await backend.signIn()]) {
      await driver.call('POST', '/reports', {
        id: randomUUID(),
        targetType: 'comment',
        targetId,
        reason: 'spam',
      });
    }
    const phone = await (await createDevice(backend).launch()).signIn(author);
    expect((await phone.spot(spot.id)).comments).toMatchObject([{ status: 'hidden' }]);
    expect((await other.read(path)).comments).toEqual([]);

    const moderator = await backend.signIn(MODERATOR_EMAIL);
    const { reports } = await moderator.read('/moderation/reports');
    expect(reports.map(({ target }) => target.text)).toEqual(Array(3).fill('Buy tyres'));
    await moderator.call('POST', `/moderation/reports/${reports[0].id}/restore`);
    expect((await other.read(path)).comments).toHaveLength(1);
  });

  test('a deleted account leaves its spots, and its other phone forgets it', async () => {
    await author.addComment(spot, 'Mine');
    const phone = await (await createDevice(backend).launch()).signIn(author);
    await author.call('DELETE', '/me');
    await phone.sync();
    expect(await phone.spot(spot.id)).toMatchObject({ authorName: null, comments: [] });
    expect(phone.state()).toMatchObject({
      session: { accountId: null },
      forgottenAccountId: author.id,
    });
    expect([...phone.disk.values.values()].join()).not.toContain(author.email);
  });

  describe('the server commits, the answer is lost and the app restarts', () => {
    const WRITES = /^(?!GET)/;
    const stored = () => author.read(path);
    const activity = () => author.read('/me/activity');
    let phone;
    let comment;
    let photo;
    beforeEach(async () => {
      comment = await author.addComment(spot, 'First');
      phone = await (await createDevice(backend).launch()).signIn(author);
      photo = phone.takePhoto();
      await phone.writes.addPhoto(spot.id, photo);
      await phone.settle();
    });

    async function loseAnswerTo(write) {
      phone.link = onCalls(WRITES, LINKS.losesAnswer);
      await write(phone.writes);
      await phone.settle();
      expect(phone.state().pendingOps).toMatchObject([{ attempts: 1 }]);
    }

    async function restartAndReplay() {
      phone.link = LINKS.working;
      await phone.launch();
      await phone.advance(5_000);
      expect(phone.state().pendingOps).toEqual([]);
    }

    const report = () => ({
      targetType: 'spot',
      targetId: spot.id,
      spotId: spot.id,
      reason: 'spam',
    });

    test.each([
      [
        'createSpot',
        (w) => w.createSpot(newSpot()),
        () => author.read('/me'),
        { counts: { spots: 2 } },
      ],
      ['editSpot', (w) => w.editSpot(spot.id, { kind: 'park' }), stored, { kind: 'park' }],
      ['deleteSpot', (w) => w.deleteSpot(spot.id), stored, { error: { code: 'not_found' } }],
      ['check', (w) => w.check(spot, 'free', { canUndo: false }), stored, { confirmFree: 1 }],
      ['rating', (w) => w.rate(spot.id, 4), stored, { ratingSum: 4, ratingCount: 1 }],
      [
        'favorite',
        (w) => w.setFavorite(spot.id, true),
        () => author.read('/favorites'),
        { favorites: [{}] },
      ],
      ['comment', (w) => w.comment(spot.id, 'Second'), stored, { commentCount: 2 }],
      [
        'editComment',
        (w) => w.editComment(comment, 'New'),
        stored,
        { comments: [{ text: 'New' }] },
      ],
      ['deleteComment', (w) => w.deleteComment(comment), stored, { commentCount: 0 }],
      ['photo', (w) => w.addPhoto(spot.id, phone.takePhoto()), stored, { photos: [{}, {}] }],
      ['deletePhoto', (w) => w.deletePhoto({ ...photo, spotId: spot.id }), stored, { photos: [] }],
      ['report', (w) => w.report(report()), activity, { reports: [{}] }],
      ['rename', (w) => w.rename('Новое имя'), stored, { authorName: 'Новое имя' }],
      [
        'avatar',
        (w) => w.setAvatar(phone.takePhoto()),
        () => author.read('/me'),
        { avatarUrl: expect.any(String) },
      ],
    ])('%s lands once', async (kind, write, read, expected) => {
      await loseAnswerTo(write);
      await restartAndReplay();
      expect(await read()).toMatchObject(expected);
      expect(phone.photos.size).toBe(0);
    });

    test('the replay does not undo an edit made since on another phone', async () => {
      await loseAnswerTo((writes) => writes.editSpot(spot.id, { description: 'Older' }));
      await author.call('PATCH', path, { description: 'Newer' });
      await restartAndReplay();
      expect((await phone.spot(spot.id)).description).toBe('Newer');
    });
  });
});
