import { IconButton } from '@/components/ui/IconButton';
import { call } from '@/lib/contact';

export function CallButton({ phone, label }: { phone: string | null; label: string }) {
  return phone ? (
    <IconButton icon="call-outline" label={label} onPress={() => call(phone)} />
  ) : null;
}
