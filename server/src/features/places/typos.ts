const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST = 4;
const LONGEST = 30;

/** Every key that is one dropped, added, changed or swapped letter away. */
export function oneEditAway(key: string): string[] {
  if (key.length < SHORTEST || key.length > LONGEST) return [];
  const variants = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS)
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  variants.delete(key);
  return [...variants];
}
