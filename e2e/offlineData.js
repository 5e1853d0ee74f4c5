import { expect } from '@playwright/test';

/** From the Map. It ends on Offline data. */
export async function downloadPack(phone) {
  await phone.page.getByTestId('data-badge').click();
  await expect(phone.text(/^About .* to download$/)).toBeVisible();
  await phone.button('Download / Update').click();
  const isReady = phone.page.getByTestId('pack-card').getByRole('img', { name: 'Ready' });
  const warning = phone.button('Download anyway');
  await expect(warning.or(phone.button('Cancel the download')).or(isReady).first()).toBeVisible();
  if (await warning.isVisible()) await warning.click();
  await expect(isReady).toBeVisible({ timeout: 90_000 });
}
