import { cappedRem, GROWTH } from '@/theme/type';
import { ICON_SIZE, type IconProps } from './iconProps';

/** The page's own styles give each name its glyph. See scripts/release/web-fonts.ts. */
export function Icon({ name, size = ICON_SIZE, color = 'ink', growth = 'slight' }: IconProps) {
  const style = { fontSize: cappedRem(size, GROWTH[growth]), color: `var(--color-${color})` };
  return <span aria-hidden data-icon={name} style={style} />;
}
