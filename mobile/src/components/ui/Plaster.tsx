import { PLASTER } from '@mendlane/domain';
import { Circle, G, Rect } from '@/platform/shapes';

interface Props {
  transform: string;
  strip: string;
  pad: string;
  dots: string;
}

/** The sticking plaster, centred on the origin. */
export function Plaster({ transform, strip, pad, dots }: Props) {
  return (
    <G transform={transform}>
      <Rect {...PLASTER.strip} fill={strip} />
      <Rect {...PLASTER.pad} fill={pad} />
      {PLASTER.dots.map((dot) => (
        <Circle key={`${dot.cx} ${dot.cy}`} {...dot} fill={dots} />
      ))}
    </G>
  );
}
