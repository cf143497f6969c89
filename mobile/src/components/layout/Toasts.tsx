import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/theme/palette';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const failed = type === 'error';
  return (
    <View
      role="alert"
      className="mx-[68px] flex-row items-center gap-2 rounded-card bg-ink px-3.5 py-3"
      style={SHADOWS.raised}
    >
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color={failed ? 'rose-dot' : 'emerald-dot'}
      />
      <Text variant="label" color="card" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function Toasts() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 10} />;
}
