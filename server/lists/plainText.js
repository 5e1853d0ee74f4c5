import { compile } from 'html-to-text';
import { isBlank } from '../../rules/index.js';

const withoutMarkup = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'block' },
    { selector: 'tr', format: 'block' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
  ],
});

// A whole tag or entity. A lone "<" would swallow the rest of the text.
const MARKUP = /<[a-z/!][^<>]*>|&#?\w+;/i;

/** Lines of words, with no markup, control characters, runs of spaces or empty lines. */
export function plainText(text = '') {
  return (MARKUP.test(text) ? withoutMarkup(text) : text)
    .normalize()
    .toWellFormed()
    .split(/[\r\n]/)
    .map((line) =>
      line
        .replace(/[\u200b\u2060]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .filter((line) => !isBlank(line))
    .join('\n');
}
