import { Refusal } from '../../rules/index.js';

export function healthRoutes({ db }) {
  return [
    {
      method: 'get',
      path: '/health',
      access: 'public',
      summary: 'Tell whether the server and its database answer',
      answers: { 204: 'Both answer', 503: 'The database does not answer' },
      async handle(req, res) {
        await db.query('SELECT 1').catch(() => {
          throw new Refusal('unavailable', 'The database does not answer.');
        });
        res.status(204).end();
      },
    },
  ];
}
