import { QR_OPTIONS, qrShape } from '@mendlane/domain';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in dark mode too, since not every scanner reads the reverse. */
export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { side, path } = qrShape(encode(value, QR_OPTIONS));
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
