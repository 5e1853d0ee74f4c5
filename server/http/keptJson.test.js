import { jest } from '@jest/globals';
import express from 'express';
import supertest from 'supertest';
import { answerKeptJson } from './keptJson.js';

let version, readBody, get;
beforeEach(() => {
  version = 1;
  readBody = jest.fn(async () => ({ version, name: 'Арбат' }));
  const app = express().get(
    '/',
    answerKeptJson(async () => version, readBody),
  );
  get = () => supertest(app).get('/');
});

test('the answer is made once for each version', async () => {
  await Promise.all([get(), get()]);
  version = 2;
  await get().expect(200, { version: 2, name: 'Арбат' }).expect('Content-Encoding', 'gzip');
  expect(readBody).toHaveBeenCalledTimes(2);
});

test('a client that takes no gzip gets plain text', async () => {
  const { headers, body } = await get().set('Accept-Encoding', 'identity');
  expect([headers['content-encoding'], body.name]).toEqual([undefined, 'Арбат']);
});

test('a failure is not kept', async () => {
  readBody.mockRejectedValueOnce(new Error('the database is away'));
  await get().expect(500);
  await get().expect(200);
});
