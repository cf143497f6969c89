const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST = 4;
const LONGEST = 30;

/**
 * The keys that are one dropped, added, changed or swapped letter away. `deadEnd` is a start that no
 * name has, so an edit after it would find nothing.
 */
export function oneEditAway(key: string, deadEnd: string | undefined): string[] {
  if (key.length < SHORTEST || key.length > LONGEST) return [];
  const variants = new Set<string>();
  for (let at = 0; at <= key.length; at++) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    if (head === deadEnd) break;
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS)
      variants.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  variants.delete(key);
  return [...variants];
}
