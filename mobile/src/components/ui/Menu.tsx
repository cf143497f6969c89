import { Children, use, useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { announceOpen } from './openMark';
import { Section } from './Section';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ViewportContext } from './viewport';

/** Rows in one card, with a hairline between them. */
export function Menu({ title, children }: { title?: string; children: ReactNode }) {
  const card = (
    <Card flush>
      {Children.map(children, (row) =>
        row ? <View className="-mt-px border-t border-hairline">{row}</View> : null,
      )}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Cuts a subtitle that previews a longer text. */
  subtitleLines?: number;
  busy?: boolean;
  /** Whether its screen is the one open beside the menu. */
  open?: boolean;
  /** Without it the row only informs. */
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function MenuRow(props: RowProps) {
  const { icon, tone, title, subtitle, subtitleLines, busy, open, onPress, children } = props;
  const viewport = use(ViewportContext);
  const row = useRef<View>(null);
  useEffect(() => {
    if (open) void viewport?.reveal(row.current);
  }, [open, viewport]);

  const content = (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {busy && <ActivityIndicator aria-hidden />}
      {onPress && !busy && <Icon name="chevron-forward" size={16} color="muted" />}
    </View>
  );
  return onPress ? (
    <Tappable
      ref={row}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      className={open ? 'bg-blue-fill' : ''}
      {...announceOpen(open)}
    >
      {content}
    </Tappable>
  ) : (
    content
  );
}
