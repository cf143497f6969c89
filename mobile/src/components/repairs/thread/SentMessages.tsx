import type { Message, Role } from '@mendlane/domain';
import { formatInstant } from '@/lib/dates';
import { formatDayHeading } from '@/lib/relativeTime';
import { threadRows } from '@/lib/repairs/threadRows';
import { region } from '@/platform/region';
import { MessageBubble } from './MessageBubble';
import { MessageCaption } from './MessageCaption';

interface Props {
  messages: Message[];
  side: Role;
  now: Date;
  /** A record gives whole dates, in its shop's time. */
  recordZone?: string;
}

export function SentMessages({ messages, side, now, recordZone }: Props) {
  const zone = recordZone ?? region.timezone;
  const dayOf = (at: string) =>
    recordZone ? formatInstant(at, 'date', zone) : formatDayHeading(new Date(at), now);

  return threadRows(messages, zone).map(({ message, opensDay, endsRun }) => {
    const own = message.senderRole === side;
    const mark = message.readAt ? 'read' : 'sent';
    return (
      <MessageBubble
        key={message.id}
        message={message}
        own={own}
        day={opensDay ? dayOf(message.at) : undefined}
      >
        {endsRun && (
          <MessageCaption
            text={`${message.senderName} · ${formatInstant(message.at, 'time', zone)}`}
            mark={own ? mark : undefined}
          />
        )}
      </MessageBubble>
    );
  });
}
