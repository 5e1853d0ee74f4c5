import { addSpot } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { expect, test, withAddresses } from './fixtures.js';

// In the neighbourhood's Arbat, 1.4 km apart: one cluster until the map zooms in.
const IN_ARBAT = [
  { address: 'Кленовая улица, 1', lat: 55.758, lon: 37.613 },
  { address: 'двор у Кленовой, 7', lat: 55.747, lon: 37.603 },
];
const NEXT_DOOR = { address: 'Берёзовый переулок, 4А', lat: 55.7556, lon: 37.6206 };
const FAR_AWAY = { address: 'Дальняя улица, 9', lat: 55.68, lon: 37.55 };

async function addSpots(server, spots) {
  const author = await server.signIn();
  return Promise.all(spots.map((fields) => addSpot(author, fields)));
}

async function search(phone, text, tab = 'Address') {
  await phone.tab('Search').click();
  await phone.tab(tab).click();
  await phone.page.getByRole('textbox', { name: 'Search' }).fill(text);
}

const pin = (phone, { id }) => phone.page.getByTestId(`pin-${id}`).filter({ visible: true });

withAddresses('acceptance check 9: Search', async ({ server, openPhone }) => {
  const [first, second, , farAway] = await addSpots(server, [...IN_ARBAT, NEXT_DOOR, FAR_AWAY]);
  const phone = await openPhone();
  await expect(pin(phone, farAway)).toBeInViewport();
  await expect(pin(phone, first)).toHaveCount(0);

  await search(phone, 'арбат', 'District');
  await expect(phone.button('Тверской')).toHaveCount(0);
  await phone.expectAccessible();
  await phone.button('Арбат').click();

  await expect(phone.text('2 spots')).toBeVisible();
  for (const { address } of IN_ARBAT) await expect(phone.text(address)).toBeVisible();
  for (const { address } of [NEXT_DOOR, FAR_AWAY]) await expect(phone.text(address)).toHaveCount(0);
  await expect(phone.text('approximate')).toHaveCount(0);
  for (const spot of [first, second]) await expect(pin(phone, spot)).toBeInViewport();
  await phone.expectAccessible();

  await phone.button('Open the big map').click();
  await expect(phone.page.getByTestId('district-map')).toHaveCount(0);
  for (const spot of [first, second]) await expect(pin(phone, spot)).toBeInViewport();
  await expect(pin(phone, farAway)).toHaveCount(0);
});

withAddresses(
  'an address leads to the map, and a spot to its details',
  async ({ server, openPhone }) => {
    const [spot] = await addSpots(server, [NEXT_DOOR, FAR_AWAY, ...IN_ARBAT]);
    const phone = await openPhone();

    await search(phone, 'пер. березовый, д. 6');
    await expect(phone.row(/Берёзовый переулок, 4А Nearest number/)).toBeVisible();
    await phone.expectAccessible();
    await phone.row(/Nearest number/).click();
    await expect(phone.page.getByTestId('searched-place')).toBeInViewport();
    await expect(phone.row(`${spot.address} 0 m from the destination`)).toBeVisible();

    await search(phone, 'м. кленовая');
    await expect(phone.row(/Кленовая Metro station/)).toBeVisible();

    await search(phone, 'дальняя 9');
    await phone.row(/Дальняя улица, 9/).click();
    await expect(phone.button('Add to favourites')).toBeVisible();
    await phone.button('Back').click();

    await search(phone, 'Небывалый тупик');
    await expect(phone.text('Nothing found – try a street name')).toBeVisible();
  },
);

withAddresses(
  'offline, search finds saved spots, houses, places and districts',
  async ({ server, openPhone }) => {
    await addSpots(server, [FAR_AWAY]);
    const phone = await openPhone();
    await phone.open('/offline-data');
    await phone.button('Download / Update').click();
    await phone.button('Download anyway').click();
    await expect(phone.text(/^Downloaded/)).toBeVisible({ timeout: 60_000 });
    await phone.button('Back').click();
    await phone.goOffline();

    await search(phone, 'ул. дальняя д.9');
    await expect(phone.row(/Дальняя улица, 9/)).toBeVisible();
    await expect(phone.text('Searching only what is saved')).toBeVisible();
    await search(phone, 'березов');
    await expect(phone.row(/Берёзовый переулок Street/)).toBeVisible();
    await search(phone, 'Berezovyi 4a');
    await expect(phone.row(/Берёзовый переулок, 4А House/)).toBeVisible();
    await search(phone, 'кленовый сад');
    await expect(phone.row(/Кленовый сад Park/)).toBeVisible();
    await search(phone, 'юзао коньк', 'District');
    await phone.button('Коньково').click();
    await expect(phone.text('District borders are approximate')).toBeVisible();
    await expect(phone.text('No spots in this district yet')).toBeVisible();
  },
);

test('acceptance check 11: Guest action', async ({ server, openPhone }) => {
  const [spot] = await addSpots(server, [FAR_AWAY]);
  const email = newEmail();
  const phone = await openPhone();
  await phone.tab('Favourites').click();
  await expect(phone.text('Tap the heart on a spot to save it')).toBeVisible();

  await search(phone, 'Дальняя');
  await phone.row(/Дальняя улица, 9/).click();
  await phone.button('Add to favourites').click();
  await phone.completeSignIn(email);
  await expect(phone.button('Remove from favourites')).toBeVisible();
  await phone.button('Back').click();
  await phone.tab('Favourites').click();
  await expect(phone.row(/Дальняя улица, 9.*not yet confirmed/)).toBeVisible();
  await phone.expectAccessible();

  const { api } = await server.signIn(email);
  await expect
    .poll(async () => (await api.get('/favorites')).body.favorites)
    .toMatchObject([{ spotId: spot.id }]);
  const otherPhone = await openPhone({ email });
  await otherPhone.tab('Favourites').click();
  await expect(otherPhone.text(spot.address)).toBeVisible();
});
