import { expect, test } from './fixtures.js';

test('the disclaimer is shown once, in the language of the device', async ({ openPhone }) => {
  const phone = await openPhone({ language: 'ru', fresh: true });
  await expect(phone.text('Нет гарантии, что место бесплатное')).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Понятно').click();
  await expect(phone.tab('Карта')).toBeVisible();
  await phone.restart();
  await expect(phone.tab('Карта')).toHaveAttribute('aria-selected', 'true');
});
