import { z } from 'zod';
import { newSpotSchema, spotEditSchema } from '../../rules/index.js';
import { cursorSchema } from './cursor.js';
import { answerCreate, createAnswers, idParams, NO_SUCH_SPOT } from './routeParts.js';
import { createSpot, deleteSpot, editSpot, readSpot } from './spots.js';
import { loadSpotForReplay } from './spotView.js';
import { editOnce, writeAs } from './write.js';

const NOT_THE_AUTHOR = { 403: 'The caller is not the author' };
const DUPLICATE = '`duplicate_nearby`: `error.spots` lists active spots within 30 m';
const OUTSIDE = { 422: 'The position is outside Moscow' };

const pageLimit = z.coerce.number().int().min(1).describe('The most spots in the page');
const packedFormat = z.coerce
  .number()
  .pipe(z.int32())
  .describe("The app's stored format. Spots that the server holds in it come packed");

export const spotRecordRoutes = (services) => [
  {
    method: 'get',
    path: '/spots',
    access: 'public',
    summary: 'Read the next page of changes to spots',
    query: z.object({
      updatedAfter: cursorSchema.optional(),
      limit: pageLimit.optional(),
      packed: packedFormat.optional(),
    }),
    answers: { 200: 'Changed spots in commit order' },
    async handle(req, res) {
      const { body, prepareNext } = await services.feed.readPage(req.input.query);
      // No sooner, since the embedded database would hold up this answer.
      res.once('finish', prepareNext);
      res.type('json').send(body);
    },
  },
  {
    method: 'get',
    path: '/spots/:id',
    access: 'optional',
    summary: 'Read a spot',
    params: idParams,
    answers: { 200: 'The spot, with the hidden items that the caller may see', ...NO_SUCH_SPOT },
    async handle(req, res) {
      res.json(await readSpot(services.db, req.input.params.id, req.account, services.now()));
    },
  },
  {
    method: 'post',
    path: '/spots',
    access: 'driver',
    summary: 'Add a spot',
    body: newSpotSchema,
    answers: { ...createAnswers('spot'), 409: `\`id_taken\`, or ${DUPLICATE}`, ...OUTSIDE },
    async handle({ account, input }, res) {
      answerCreate(res, await writeAs(services, account, (write) => createSpot(write, input.body)));
    },
  },
  {
    method: 'patch',
    path: '/spots/:id',
    access: 'driver',
    summary: 'Edit or move an own spot',
    params: idParams,
    body: spotEditSchema,
    answers: { 200: 'The spot', ...NOT_THE_AUTHOR, ...NO_SUCH_SPOT, 409: DUPLICATE, ...OUTSIDE },
    async handle(req, res) {
      const { params, body } = req.input;
      const edit = (write) => editSpot(write, params.id, body);
      res.json(await editOnce(services, req, edit, (write) => loadSpotForReplay(write, params.id)));
    },
  },
  {
    method: 'delete',
    path: '/spots/:id',
    access: 'driver',
    summary: 'Delete an own spot, with its comments and photos',
    params: idParams,
    answers: { 204: 'The spot is deleted', ...NOT_THE_AUTHOR, ...NO_SUCH_SPOT },
    async handle({ account, input: { params } }, res) {
      const storageKeys = await writeAs(services, account, (write) => deleteSpot(write, params.id));
      await services.media.removeFiles(storageKeys);
      res.status(204).end();
    },
  },
];
