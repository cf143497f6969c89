import { LIMITS } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/repairs/usePhotoPicker';
import type { PhotoPlace } from '@/hooks/repairs/usePhotoTrip';
import { usePalette } from '@/theme/usePalette';
import { Photos, TILE_SIZE } from './Photos';
import { SourceSheet } from './SourceSheet';

interface Props {
  /** Names this tray, so that a photo finds it again after a restart. */
  place: PhotoPlace;
  paths: readonly string[];
  onChange: (paths: string[]) => void;
  hint?: string;
  problem?: string;
  subject?: 'photos' | 'logo';
  most?: number;
  /** While the photos are being sent. */
  locked?: boolean;
}

export function PhotoTray(props: Props) {
  const { paths, onChange, hint, locked = false, subject = 'photos', most = LIMITS.photos } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const [problem, setProblem] = useState<string>();
  const room = most - paths.length;
  const { denied, preparing, start, sourceSheet } = usePhotoPicker({
    place: props.place,
    room,
    most,
    onPicked: (picked) => onChange([...paths, ...picked]),
    onProblem: setProblem,
  });

  const add = () => {
    setProblem(undefined);
    start();
  };
  const remove = (removed: string) => {
    setProblem(undefined);
    onChange(paths.filter((path) => path !== removed));
  };

  return (
    <FieldFrame
      label={t(`${subject}.title`)}
      aside={t('photos.tally', { number: paths.length, total: most })}
      optional={most === 1}
      hint={hint}
      problem={problem ?? props.problem}
    >
      <Photos paths={paths} subject={subject} onRemove={locked ? undefined : remove}>
        {room > 0 && !denied && (
          <Tappable
            aria-label={t(`${subject}.add`)}
            aria-busy={preparing}
            disabled={preparing || locked}
            onPress={add}
            className="items-center justify-center rounded-tile border border-dashed border-blue-dot bg-blue-fill"
            style={{ width: TILE_SIZE, height: TILE_SIZE }}
          >
            {preparing ? (
              <ActivityIndicator aria-hidden color={palette.link} />
            ) : (
              <Icon name="camera-outline" size={24} color="link" />
            )}
          </Tappable>
        )}
      </Photos>
      {denied && (
        <Notice tone="grey" icon="camera-outline" text={t('photos.denied')}>
          <Tappable
            role="link"
            onPress={() => void Linking.openSettings()}
            className="-my-2.5 min-h-[44px] justify-center pl-[30px]"
          >
            <Text variant="strong" color="link">
              {t('photos.settings')}
            </Text>
          </Tappable>
        </Notice>
      )}
      {sourceSheet && <SourceSheet {...sourceSheet} />}
    </FieldFrame>
  );
}
