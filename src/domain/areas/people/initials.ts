/** The first letter of `name`, and that of its next word that is not a lowercase particle such as "de". */
export function getInitials(name: string): string {
  // `Array.from` keeps a surrogate pair whole.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const second = others.find((letter) => letter === letter.toUpperCase()) ?? others[0] ?? '';
  return `${first}${second}`.toUpperCase();
}
