export const operatorRoutes = ({ config }) => [
  {
    method: 'get',
    path: '/operator',
    access: 'public',
    summary: 'Tell who runs this server',
    answers: { 200: 'The settings OPERATOR_CONTACT and PRIVACY_URL, each null unless it is set' },
    handle(req, res) {
      res.json({ contact: config.operatorContact ?? null, privacyUrl: config.privacyUrl ?? null });
    },
  },
];
