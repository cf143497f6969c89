import { IconLine } from '@/components/ui/IconLine';
import { useIsOffline } from '@/hooks/useConnection';

/** Says why the controls beside it are off, for as long as they are. */
export function NeedsConnection({ text }: { text: string }) {
  return useIsOffline() && <IconLine icon="cloud-offline-outline" text={text} />;
}
