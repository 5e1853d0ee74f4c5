import { expect } from '@playwright/test';

export const field = (phone, name) =>
  phone.page.getByLabel(name, { exact: true }).filter({ visible: true });

export const answer = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** A driver who is past the name prompt, and their phone on Profile. */
export async function openProfile(openPhone, driver, options) {
  await driver.api.patch('/me').send({ displayName: 'Night owl' }).expect(200);
  const phone = await openPhone({ email: driver.email, ...options });
  await phone.tab('Profile').click();
  await expect(phone.text('Night owl')).toBeVisible();
  return phone;
}
