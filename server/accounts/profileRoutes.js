import { passwordChangeSchema, profileEditSchema } from '../../rules/index.js';
import { deleteAccount } from './deletion.js';
import { changePassword } from './passwordChange.js';
import { renameDriver, replaceAvatar } from './profileChanges.js';
import { readProfile } from './profileView.js';

const PROFILE = { 200: "The caller's profile, with `counts`" };

export function profileRoutes(services) {
  const answerProfile = async ({ account }, res) => res.json(await readProfile(services, account));

  return [
    {
      method: 'get',
      path: '/me',
      summary: 'Read your profile',
      access: 'driver',
      answers: PROFILE,
      handle: answerProfile,
    },
    {
      method: 'patch',
      path: '/me',
      summary: 'Change your display name',
      access: 'driver',
      body: profileEditSchema,
      answers: PROFILE,
      async handle(req, res) {
        await renameDriver(services, req);
        await answerProfile(req, res);
      },
    },
    {
      method: 'put',
      path: '/me/password',
      summary: 'Set or change your password',
      access: 'driver',
      evenIfBanned: true,
      takesLastToken: true,
      body: passwordChangeSchema,
      answers: {
        200: '`{ token }`; older tokens stop working, except to repeat this very change',
        403: '`currentPassword` is wrong, or is missing and no code was used in the last 15 minutes',
      },
      async handle(req, res) {
        res.json({ token: await changePassword(services, req.account, req.input.body) });
      },
    },
    {
      method: 'put',
      path: '/me/avatar',
      summary: 'Set your avatar',
      access: 'driver',
      upload: services.media.upload,
      answers: { ...PROFILE, 413: 'The file is over 5 MB' },
      async handle(req, res) {
        await replaceAvatar(services, req);
        await answerProfile(req, res);
      },
    },
    {
      method: 'delete',
      path: '/me/avatar',
      summary: 'Remove your avatar',
      access: 'driver',
      answers: PROFILE,
      async handle(req, res) {
        await replaceAvatar(services, req);
        await answerProfile(req, res);
      },
    },
    {
      method: 'delete',
      path: '/me',
      summary: 'Delete your account',
      access: 'driver',
      evenIfBanned: true,
      answers: { 204: 'Deleted; its tokens now get 401 with `accountDeleted`' },
      async handle(req, res) {
        await deleteAccount(services, req.account);
        res.sendStatus(204);
      },
    },
  ];
}
