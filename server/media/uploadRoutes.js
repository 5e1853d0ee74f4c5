import { idParams } from '../spots/routeParts.js';

export const uploadRoutes = ({ media }) => [
  {
    method: 'get',
    path: '/uploads/:id',
    access: 'driver',
    summary: 'Tell whether your upload with this Idempotency-Key is still arriving',
    params: idParams,
    answers: { 200: 'The time since its last byte, or null if there is no such upload' },
    async handle({ account, input }, res) {
      res.json({ idleMs: await media.uploadIdleMs(account, input.params.id) });
    },
  },
];
