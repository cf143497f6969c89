import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Landmark } from '@/components/ui/Landmark';
import { useIsCovered } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useListPane } from '@/hooks/usePane';
import { useListKeys } from '@/platform/useListKeys';
import { usePaneWidths } from '@/theme/useWideScreen';
import { Column } from './Column';

const ICONS = {
  shops: 'storefront-outline',
  repairs: 'construct-outline',
  history: 'documents-outline',
  devices: 'hardware-chip-outline',
  queue: 'file-tray-outline',
  bench: 'build-outline',
  records: 'documents-outline',
  stranded: 'calendar-outline',
  ownShop: 'storefront-outline',
  updates: 'notifications-outline',
  profile: 'person-outline',
} as const;

interface Props {
  of: keyof typeof ICONS;
  /** Heads the space beside the list while nothing is open. */
  summary?: ReactNode;
  /** Takes that space instead, open item or not. */
  beside?: ReactNode;
  children: ReactNode;
}

function NothingOpen({ of, summary }: Pick<Props, 'of' | 'summary'>) {
  const { t } = useTranslation();
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow">
      <Column className="grow gap-2.5 py-3.5">
        {summary}
        <View className="grow justify-center">
          <EmptyState
            icon={ICONS[of]}
            title={t(`panes.${of}.title`)}
            text={t(`panes.${of}.text`)}
          />
        </View>
        {Platform.OS === 'web' && (
          <Text variant="meta" className="text-center">
            {t('panes.keys')}
          </Text>
        )}
      </Column>
    </ScrollView>
  );
}

/** Around every list of things that open. In a wide window it leaves room for the open one. */
export function ListPane({ of, summary, beside, children }: Props) {
  const { t } = useTranslation();
  const pane = useListPane();
  const { list: width } = usePaneWidths();
  const list = useRef<View>(null);
  const covered = useIsCovered();
  useListKeys(list, {
    enabled: Boolean(pane?.shown) && !covered,
    // A menu's row may lead to another list.
    opensOnArrival: of !== 'ownShop' && of !== 'profile',
    closeItem: pane?.open && pane.close,
  });

  return (
    <Landmark
      role={pane?.shown ? (pane.open ? 'region' : 'main') : undefined}
      label={t(`panes.${of}.name`)}
    >
      <View className="flex-1 flex-row bg-page">
        <View
          ref={list}
          className="border-hairline"
          style={pane ? { width, borderEndWidth: 1 } : { flex: 1 }}
        >
          {children}
        </View>
        {pane && (beside ?? (!pane.open && <NothingOpen of={of} summary={summary} />))}
      </View>
    </Landmark>
  );
}
