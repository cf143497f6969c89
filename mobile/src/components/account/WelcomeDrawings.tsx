import { Circle, G, Path, Rect } from 'react-native-svg';
import { Plaster } from '@/components/ui/Plaster';

// Drawn on a 340 by 330 canvas, in colours that suit both the light and the dark backdrop.
const CASE = '#111827';
const PAPER = '#ffffff';
const RULED = '#dbe3f0';
const PLASTER_COLORS = { strip: '#fde68a', pad: '#fbbf24', dots: '#d97706' };

export function MendedPhone({ glass }: { glass: string }) {
  return (
    <G transform="rotate(-8 170 165)">
      <Rect x={112} y={52} width={118} height={224} rx={24} fill={CASE} />
      <Rect x={118} y={58} width={106} height={212} rx={19} fill={glass} />
      <Rect x={154} y={66} width={34} height={9} rx={4.5} fill={CASE} />
      <Path
        d="M224 108l-30 24 6 24-34 20-2 22-30 10-16 28"
        fill="none"
        stroke={PAPER}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
      <Plaster transform="translate(171 168) rotate(40) scale(1.2)" {...PLASTER_COLORS} />
    </G>
  );
}

export function LaptopInProgress({ glass }: { glass: string }) {
  return (
    <G transform="rotate(4 170 165)">
      <Rect x={64} y={92} width={212} height={140} rx={14} fill={CASE} />
      <Rect x={71} y={99} width={198} height={126} rx={9} fill={glass} />
      <Path d="M44 230h252v4a12 12 0 0 1-12 12H56a12 12 0 0 1-12-12z" fill="#94a3b8" />
      <Rect x={148} y={230} width={44} height={5} rx={2.5} fill="#64748b" />
      <Path d="M112 156h116" stroke={PAPER} strokeOpacity={0.5} strokeWidth={3} />
      {[112, 170, 228].map((x, index) => (
        <G key={x}>
          <Circle cx={x} cy={156} r={15} fill={index === 2 ? PLASTER_COLORS.pad : PAPER} />
          <Path
            d={`M${x - 6} 156l4.5 4.5 8-9`}
            fill="none"
            stroke={CASE}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect x={x - 17} y={182} width={34} height={6} rx={3} fill={PAPER} fillOpacity={0.65} />
        </G>
      ))}
      <Plaster transform="translate(260 104) rotate(42) scale(0.85)" {...PLASTER_COLORS} />
    </G>
  );
}

export function KeptRecord({ glass }: { glass: string }) {
  return (
    <G>
      <Rect
        x={96}
        y={66}
        width={152}
        height={200}
        rx={16}
        fill={glass}
        transform="rotate(8 170 165)"
      />
      <G transform="rotate(-5 170 165)">
        <Rect x={92} y={64} width={156} height={204} rx={16} fill={PAPER} />
        <Rect x={108} y={96} width={36} height={36} rx={10} fill={glass} />
        <Path
          d="M118 114l6 6 10-12"
          fill="none"
          stroke={PAPER}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={154} y={102} width={70} height={9} rx={4.5} fill={CASE} />
        <Rect x={154} y={119} width={48} height={7} rx={3.5} fill={RULED} />
        {[152, 172, 192].map((y, index) => (
          <G key={y}>
            <Rect x={108} y={y} width={74 - index * 12} height={7} rx={3.5} fill={RULED} />
            <Rect x={204} y={y} width={28} height={7} rx={3.5} fill={RULED} />
          </G>
        ))}
        <Path d="M108 214h124" stroke={RULED} strokeWidth={2} strokeDasharray="4 5" />
        <Rect x={190} y={228} width={42} height={10} rx={5} fill={CASE} />
      </G>
      <Plaster transform="translate(232 70) rotate(35) scale(0.85)" {...PLASTER_COLORS} />
    </G>
  );
}
