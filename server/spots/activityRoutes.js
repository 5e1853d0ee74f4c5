import { z } from 'zod';
import {
  checkSchema,
  disputeReasonSchema,
  favoriteSchema,
  idSchema,
  ratingSchema,
} from '../../rules/index.js';
import { readActivity } from './activity.js';
import { explainDispute, recordCheck } from './checks.js';
import { addFavorite, readFavorites, removeFavorite } from './favorites.js';
import { rateSpot } from './ratings.js';
import { answerCreate, createAnswers, idParams, NO_SUCH_SPOT } from './routeParts.js';
import { loadSpotForReplay } from './spotView.js';
import { editOnce, writeAs } from './write.js';

const favoriteParams = z.object({ spotId: idSchema });

/** A driver's own take on spots: checks, ratings and favourites. */
export const activityRoutes = (services) => [
  {
    method: 'post',
    path: '/spots/:id/checks',
    access: 'driver',
    summary: 'Confirm or dispute that a spot is free',
    params: idParams,
    body: checkSchema,
    answers: {
      ...createAnswers('state of the spot'),
      ...NO_SUCH_SPOT,
      429: '`check_too_soon`: wait until `error.nextCheckAt`',
    },
    async handle({ account, input: { params, body } }, res) {
      const check = (write) => recordCheck(write, params.id, body);
      answerCreate(res, await writeAs(services, account, check));
    },
  },
  {
    method: 'put',
    path: '/checks/:id/reason',
    access: 'driver',
    summary: 'Say why, for an own dispute',
    params: idParams,
    body: disputeReasonSchema,
    answers: { 204: 'The dispute has this reason', 404: 'The caller made no such dispute' },
    async handle(req, res) {
      const { params, body } = req.input;
      await editOnce(services, req, (write) => explainDispute(write, params.id, body.reason));
      res.status(204).end();
    },
  },
  {
    method: 'put',
    path: '/spots/:id/rating',
    access: 'driver',
    summary: 'Rate a spot, replacing a rating made earlier',
    params: idParams,
    body: ratingSchema,
    answers: { 200: 'The spot', ...NO_SUCH_SPOT },
    async handle(req, res) {
      const { params, body } = req.input;
      const rate = (write) => rateSpot(write, params.id, body);
      res.json(await editOnce(services, req, rate, (write) => loadSpotForReplay(write, params.id)));
    },
  },
  {
    method: 'get',
    path: '/favorites',
    access: 'driver',
    summary: "List the caller's favourites",
    answers: { 200: 'The favourites, newest first' },
    async handle({ account }, res) {
      res.json(await readFavorites(services.db, account));
    },
  },
  {
    method: 'put',
    path: '/favorites/:spotId',
    access: 'driver',
    summary: 'Save a spot as a favourite, or name it',
    params: favoriteParams,
    body: favoriteSchema,
    answers: { 204: 'The spot is saved', ...NO_SUCH_SPOT, 413: 'The list is full' },
    async handle(req, res) {
      const { params, body } = req.input;
      await editOnce(services, req, (write) => addFavorite(write, params.spotId, body.name));
      res.status(204).end();
    },
  },
  {
    method: 'delete',
    path: '/favorites/:spotId',
    access: 'driver',
    summary: 'Remove a favourite',
    params: favoriteParams,
    answers: { 204: 'The spot is not among the favourites' },
    async handle(req, res) {
      await editOnce(services, req, (write) => removeFavorite(write, req.input.params.spotId));
      res.status(204).end();
    },
  },
  {
    method: 'get',
    path: '/me/activity',
    access: 'driver',
    summary: "Read the caller's ratings, checks, comments, reports and hidden items",
    answers: { 200: 'Each list, newest first' },
    async handle({ account }, res) {
      res.json(await readActivity(services.db, account, services.now()));
    },
  },
];
