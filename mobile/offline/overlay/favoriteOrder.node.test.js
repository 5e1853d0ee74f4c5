import { overlayFavoriteIds } from './account';

test("favourites saved in one millisecond keep the server's order", () => {
  const createdAt = '2025-09-17T09:00:00.000Z';
  const favorites = ['newer', 'older'].map((spotId) => ({ spotId, createdAt }));
  expect(overlayFavoriteIds({ favorites }, [])).toEqual(['newer', 'older']);
});
