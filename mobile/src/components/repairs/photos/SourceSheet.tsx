import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import type { PhotoSource } from '@/platform/photoPicker';

interface Props {
  onChoose: (source: PhotoSource) => void;
  onClose: () => void;
}

export function SourceSheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('photos.add')} subtitle={t('photos.privacy')} onClose={onClose}>
      <Menu>
        <MenuRow
          icon="camera-outline"
          title={t('photos.camera')}
          onPress={() => onChoose('camera')}
        />
        <MenuRow
          icon="images-outline"
          tone="violet"
          title={t('photos.library')}
          onPress={() => onChoose('library')}
        />
      </Menu>
    </Sheet>
  );
}
