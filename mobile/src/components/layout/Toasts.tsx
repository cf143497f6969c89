import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { latestToast } from '@/lib/toast';
import { frontScreen } from '@/navigation/frontScreen';
import { SHADOWS } from '@/theme/palette';
import { useWideScreen } from '@/theme/useWideScreen';
import { Column } from './Column';

type Props = ToastConfigParams<unknown>;

function Outcome({ type, text1 }: Props) {
  const failed = type === 'error';
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-3">
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color={failed ? 'rose-dot' : 'emerald-dot'}
      />
      <Text variant="label" color="card" growth="slight" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

function News({ text1, text2, onPress }: Props) {
  return (
    <Tappable
      role="link"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1 py-1.5 pl-3.5 pr-2"
    >
      <View className="flex-1">
        <Text variant="strong" color="card" growth="slight" numberOfLines={1}>
          {text1}
        </Text>
        <Text variant="caption" color="card" growth="slight" numberOfLines={1}>
          {text2}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="card" />
    </Tappable>
  );
}

/**
 * Lies over the bar's title, clear of its buttons: two on the right at home, else one each side.
 * A wide window's bar has no such gap, so there it lies at the foot of the list.
 */
function ToastFrame(props: Props) {
  const atHome = useStore(
    frontScreen,
    ({ name }) => name === 'CustomerHome' || name === 'StaffHome',
  );
  const wide = useWideScreen();
  const inBar = atHome ? '-ml-1 mr-[104px]' : 'mx-[52px]';
  return (
    <Column full={wide} pointerEvents="box-none">
      <View
        role="alert"
        className={`rounded-card bg-ink ${wide ? 'w-[328px]' : inBar}`}
        style={SHADOWS.raised}
      >
        {props.type === 'news' ? <News {...props} /> : <Outcome {...props} />}
      </View>
    </Column>
  );
}

const renderToast = (props: Props) => props.isVisible && <ToastFrame {...props} />;

const CONFIG: ToastConfig = { success: renderToast, error: renderToast, news: renderToast };

function ToastHost({ toast }: { toast: ToastShowParams }) {
  const { top, bottom } = useSafeAreaInsets();
  const position = useWideScreen() ? 'bottom' : 'top';
  useEffect(() => Toast.show(toast), [toast]);
  return (
    <Toast config={CONFIG} position={position} topOffset={top + 10} bottomOffset={bottom + 16} />
  );
}

/** Nothing until the first toast, since the library measures and animates even an empty one. */
export function Toasts() {
  const [toast, setToast] = useState<ToastShowParams | null>(null);
  useEffect(() => latestToast.subscribe((latest) => setToast(latest)), []);
  return toast && <ToastHost toast={toast} />;
}
