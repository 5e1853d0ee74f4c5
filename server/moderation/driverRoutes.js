import { z } from 'zod';
import { idParams } from '../spots/routeParts.js';
import { setBan } from './bans.js';
import { DRIVER_FILTERS, listDrivers, readDriver } from './drivers.js';

const NO_SUCH_DRIVER = { 404: 'There is no such driver' };

export function driverRoutes(services) {
  const banRoute = (name, isBanned, summary) => ({
    method: 'post',
    path: `/moderation/drivers/:id/${name}`,
    access: 'moderator',
    summary,
    params: idParams,
    answers: { 204: 'The feed shows all of it', ...NO_SUCH_DRIVER },
    async handle(req, res) {
      await setBan(services, req.input.params.id, isBanned);
      res.status(204).end();
    },
  });

  return [
    {
      method: 'get',
      path: '/moderation/drivers',
      access: 'moderator',
      summary: 'List the drivers who wrote in the last 60 days or are banned',
      query: z.object({ state: z.enum(Object.keys(DRIVER_FILTERS)).default('active') }),
      answers: { 200: 'Accounts with their counts, the most active lately first' },
      async handle(req, res) {
        res.json(await listDrivers(services.db, req.input.query, services.now()));
      },
    },
    {
      method: 'get',
      path: '/moderation/drivers/:id',
      access: 'moderator',
      summary: "Read a driver's counts and latest work",
      params: idParams,
      answers: { 200: "The account, with its whole mailbox's work", ...NO_SUCH_DRIVER },
      async handle(req, res) {
        res.json(await readDriver(services.db, req.input.params.id, services.now()));
      },
    },
    banRoute('ban', true, "Stop the writes of a driver's mailbox, and withdraw all its work"),
    banRoute('unban', false, 'Lift a ban, and put the work back'),
  ];
}
