import { View, type ViewProps } from 'react-native';

/** The gutter on a phone and, unless it is `full`, a centred column on anything wider. */
export function Column({ full, className = '', ...rest }: ViewProps & { full?: boolean }) {
  return (
    <View
      className={`w-full self-center px-4 ${full ? '' : 'max-w-column'} ${className}`}
      {...rest}
    />
  );
}
