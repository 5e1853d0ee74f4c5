import { expect } from '@playwright/test';

export async function openSpot(phone, spot) {
  await phone.open(`/spot/${spot.id}`);
  await expect(phone.page.getByTestId('trust-card')).toBeVisible();
}

/** Puts the app behind another and brings it back, which a headless browser never does itself. */
export async function leaveAndReturn({ page }) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
