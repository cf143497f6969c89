import { describeFailure } from '@/lib/problems';
import { Notice } from './Notice';

/** Why an action failed, beside the button that tries it again. */
export function FailureNotice({ error }: { error?: Error | null }) {
  return error ? <Notice role="alert" tone="rose" {...describeFailure(error)} /> : null;
}
