import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../server/testing/runCommand.js';
import { readSpot, syncFrom } from '../server/testing/actions.js';
import { MODERATOR_EMAIL } from '../server/testing/client.js';
import { expect, test as base } from './fixtures.js';
import { spotForm } from './spotForm.js';

const test = base.extend({
  async storage({ storage: env }, use) {
    const file = path.join(env.DATA_DIR, 'list.csv');
    await writeFile(file, 'Адрес;Широта;Долгота\nКленовая улица, 3;55,7522;37,6156');
    await runCommand(env, 'import:spots', file, '--source', '<b>Клуб</b>');
    await use(env);
  },
});

test('a listed spot names its source, and only a moderator can edit it', async ({
  server,
  openPhone,
}) => {
  const [spot] = (await syncFrom(server.guest)).spots;
  const phone = await openPhone();
  await expect(phone.page.getByTestId(`pin-${spot.id}`)).toHaveAccessibleName(/from a list/);
  await phone.open(`/spot/${spot.id}`);
  await expect(phone.text('From the list “<b>Клуб</b>”')).toBeVisible();
  await expect(phone.row(/Add another/)).toBeHidden();
  await phone.button('More actions').click();
  await expect(phone.row(/^Report/)).toBeVisible();
  await expect(phone.row(/^Edit/)).toBeHidden();

  await phone.signIn(MODERATOR_EMAIL);
  await phone.open(`/spot/${spot.id}`);
  await phone.button('More actions').click();
  await phone.row(/^Edit/).click();
  const form = spotForm(phone);
  await form.next();
  await form.kind('Courtyard').click();
  await form.save();
  await expect
    .poll(() => readSpot(server.guest, spot))
    .toMatchObject({ kind: 'courtyard', source: '<b>Клуб</b>', authorId: null });
});
