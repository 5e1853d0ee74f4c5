import { z } from 'zod';
import { idSchema, reportSchema, reportTargetSchema } from '../../rules/index.js';
import { answerCreate, createAnswers, idParams } from '../spots/routeParts.js';
import { writeAs } from '../spots/write.js';
import { decide, DECISIONS, hideTarget, undoDecision } from './decisions.js';
import { driverRoutes } from './driverRoutes.js';
import { QUEUE_FILTERS, readQueue } from './queue.js';
import { fileReport } from './reports.js';

const targetRoute = (services, name, act, summary) => ({
  method: 'post',
  path: `/moderation/${name}`,
  access: 'moderator',
  summary,
  body: reportTargetSchema,
  answers: { 204: 'Done, now or by an earlier call', 404: 'There is no such item' },
  async handle({ account, input }, res) {
    await writeAs(services, account, (write) => act(write, input.body));
    res.status(204).end();
  },
});

export const moderationRoutes = (services) => [
  {
    method: 'post',
    path: '/reports',
    access: 'driver',
    summary: 'Report a spot, a comment or a photo',
    body: reportSchema,
    answers: {
      ...createAnswers('report'),
      200: "The caller's first report on this target, with nothing changed",
      404: 'The target is missing or deleted',
    },
    async handle({ account, input }, res) {
      answerCreate(res, await writeAs(services, account, (write) => fileReport(write, input.body)));
    },
  },
  {
    method: 'get',
    path: '/moderation/reports',
    access: 'moderator',
    summary: 'List the reports in a state, or all those whose target is hidden',
    query: z.object({
      state: z.enum(Object.keys(QUEUE_FILTERS)).default('open'),
      before: idSchema.optional(),
    }),
    answers: { 200: 'Reports older than `before`, newest first, each with its target' },
    async handle(req, res) {
      res.json(await readQueue(services.db, req.input.query, services.now()));
    },
  },
  ...Object.entries(DECISIONS).map(([name, decision]) => ({
    method: 'post',
    path: `/moderation/reports/:id/${name}`,
    access: 'moderator',
    summary: decision.summary,
    params: idParams,
    answers: {
      204: `Every report on the target is ${decision.state}`,
      404: 'There is no such report',
    },
    async handle({ account, input: { params } }, res) {
      await writeAs(services, account, (write) => decide(write, params.id, decision));
      res.status(204).end();
    },
  })),
  targetRoute(services, 'hide', hideTarget, 'Hide a spot, a comment or a photo, reported or not'),
  targetRoute(services, 'undo', undoDecision, 'Undo your decision on an item, if it is the latest'),
  ...driverRoutes(services),
];
