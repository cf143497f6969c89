import { View, type ViewProps } from 'react-native';

/** The gutter on a phone, and a centred column on anything wider. */
export function Column({ className = '', ...rest }: ViewProps) {
  return <View className={`w-full max-w-column self-center px-4 ${className}`} {...rest} />;
}
