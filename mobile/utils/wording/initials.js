/** The first letters of a name's first two words. Digits, signs and emoji are passed over. */
export function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.normalize().match(/\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}
