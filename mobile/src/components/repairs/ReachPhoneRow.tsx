import { formatPhone } from '@mendlane/domain/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';

interface Props {
  phone?: string | null;
  renderSheet: (close: () => void) => ReactNode;
}

/** The customer's other number for a repair, or the offer to give one. */
export function ReachPhoneRow({ phone, renderSheet }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Menu>
        <MenuRow
          icon="call-outline"
          title={phone ? t('reachPhone.given', { phone: formatPhone(phone) }) : t('reachPhone.add')}
          subtitle={t(phone ? 'reachPhone.first' : 'reachPhone.offer')}
          onPress={() => setOpen(true)}
        />
      </Menu>
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
