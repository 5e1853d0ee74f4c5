import { CODE_LIMITS, MINUTE_MS } from '../../rules/index.js';

const MINUTES = CODE_LIMITS.lifetimeMs / MINUTE_MS;

/** What the server writes in the driver's own language. */
export const WORDING = {
  en: {
    defaultName: (number) => `Driver ${number}`,
    codeMail: (code) => ({
      subject: `${code} is your Free Parking Map code`,
      text:
        `Your sign-in code: ${code}\n\n` +
        `Enter it in Free Parking Map within ${MINUTES} minutes. It works once. ` +
        'Do not give it to anyone.\n\n' +
        'If you did not ask for a code, ignore this message.\n',
    }),
  },
  ru: {
    defaultName: (number) => `Водитель ${number}`,
    codeMail: (code) => ({
      subject: `${code} — код для входа в «Бесплатные парковки»`,
      text:
        `Ваш код для входа: ${code}\n\n` +
        `Введите его в приложении в течение ${MINUTES} минут. Код действует один раз. ` +
        'Никому его не сообщайте.\n\n' +
        'Если вы не запрашивали код, просто удалите это письмо.\n',
    }),
  },
};
