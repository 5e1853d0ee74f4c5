// Providers that deliver several spellings to one mailbox. Mail.ru's domains are not such a case:
// ivan@mail.ru and ivan@bk.ru are different people.
const PROVIDERS = [
  { domains: ['gmail.com', 'googlemail.com'], fold: (name) => name.replaceAll('.', '') },
  {
    domains: [
      'yandex.ru',
      'ya.ru',
      'yandex.com',
      'yandex.by',
      'yandex.kz',
      'yandex.ua',
      'yandex.com.tr',
      'narod.ru',
    ],
    fold: (name) => name.replaceAll('-', '.'),
  },
  { domains: ['icloud.com', 'me.com', 'mac.com'], fold: (name) => name },
  {
    domains: ['proton.me', 'protonmail.com', 'protonmail.ch', 'pm.me'],
    fold: (name) => name.replace(/[._-]/g, ''),
  },
];

/** One spelling for all the addresses, already in lower case, that reach the same mailbox. */
export function mailboxOf(email) {
  const [tagged, domain] = email.split('@');
  const [name] = tagged.split('+');
  const provider = PROVIDERS.find(({ domains }) => domains.includes(domain));
  return provider ? `${provider.fold(name)}@${provider.domains[0]}` : `${name}@${domain}`;
}
