/** Adds a fault's sentence after what has been typed, or takes it out and leaves the rest. */
export function toggleFault(issue: string, sentence: string): string {
  if (issue.includes(sentence)) {
    return issue.replace(`${sentence}\n`, '').replace(sentence, '').trim();
  }
  return `${issue.trimEnd()}\n${sentence}`.trimStart();
}
