import { z } from 'zod';
import { commentEditSchema, idSchema, newCommentSchema } from '../../rules/index.js';
import { addComment, deleteComment, editComment, listComments, loadComment } from './comments.js';
import { answerCreate, createAnswers, idParams, NO_SUCH_SPOT } from './routeParts.js';
import { editOnce, writeAs } from './write.js';

const NOT_OWN_COMMENT = {
  403: 'The caller is not the author',
  404: 'The comment is missing, deleted or hidden from the caller',
};

export const commentRoutes = (services) => [
  {
    method: 'get',
    path: '/spots/:id/comments',
    access: 'optional',
    summary: "Read a page of a spot's comments",
    params: idParams,
    query: z.object({ before: idSchema.optional() }),
    answers: { 200: 'Comments older than `before`, newest first', ...NO_SUCH_SPOT },
    async handle({ account, input: { params, query } }, res) {
      res.json(await listComments(services.db, params.id, account, query.before));
    },
  },
  {
    method: 'post',
    path: '/spots/:id/comments',
    access: 'driver',
    summary: 'Comment on a spot',
    params: idParams,
    body: newCommentSchema,
    answers: { ...createAnswers('comment'), ...NO_SUCH_SPOT },
    async handle({ account, input: { params, body } }, res) {
      const add = (write) => addComment(write, params.id, body);
      answerCreate(res, await writeAs(services, account, add));
    },
  },
  {
    method: 'patch',
    path: '/comments/:id',
    access: 'driver',
    summary: 'Edit an own comment',
    params: idParams,
    body: commentEditSchema,
    answers: { 200: 'The comment', ...NOT_OWN_COMMENT },
    async handle(req, res) {
      const { params, body } = req.input;
      const edit = (write) => editComment(write, params.id, body.text);
      res.json(await editOnce(services, req, edit, ({ tx }) => loadComment(tx, params.id)));
    },
  },
  {
    method: 'delete',
    path: '/comments/:id',
    access: 'driver',
    summary: 'Delete an own comment',
    params: idParams,
    answers: { 204: 'The comment is deleted', ...NOT_OWN_COMMENT },
    async handle({ account, input: { params } }, res) {
      await writeAs(services, account, (write) => deleteComment(write, params.id));
      res.status(204).end();
    },
  },
];
