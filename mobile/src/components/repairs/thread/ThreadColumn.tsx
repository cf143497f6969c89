import { updatesOf, type Repair, type Role } from '@mendlane/domain';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FormBody } from '@/components/ui/FormParts';
import { Section } from '@/components/ui/Section';
import { createViewport } from '@/components/ui/viewport';
import { placeOf, ReadableViews } from '@/components/updates/Readable';
import { UnseenSign } from '@/components/updates/UnseenSign';
import { useThread } from '@/hooks/repairs/useThread';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { ThreadMessages } from './Thread';

interface Props {
  repair: Repair;
  side: Role;
  now: Date;
  composer: ReactNode;
}

/** The thread beside a repair's facts. It opens on the first unread message, or else the last. */
export function ThreadColumn({ repair, side, now, composer }: Props) {
  const { t } = useTranslation();
  const [viewport] = useState(() => createViewport());
  const views = use(ReadableViews);
  const messages = useThread(repair).data;

  const findPlace = useEffectEvent(() => {
    const first = updatesOf(repair, messages ?? [], side).find(
      ({ unread, list }) => unread && list === 'messages',
    );
    if (first) void viewport.reveal(views?.get(placeOf(first)));
    else viewport.scrollToEnd({ animated: false });
  });
  const loaded = messages !== undefined;
  const whole = loaded && messages.length >= repair.messageCount;
  const settled = useRef(false);
  useEffect(() => {
    // What was saved shows first, and the rest may follow.
    if (loaded && !settled.current) findPlace();
    if (whole) settled.current = true;
  }, [loaded, whole]);

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 gap-2.5 py-3.5 pr-4">
        <Section title={t('thread.title')} />
        <Card flush className="flex-1">
          <View className="flex-1">
            <FormBody viewport={viewport}>
              <ScrollView
                {...viewport.scrollerProps}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                className="flex-1"
                contentContainerClassName="grow justify-end gap-2.5 p-3"
              >
                <ThreadMessages repair={repair} side={side} now={now} />
              </ScrollView>
              <View className="absolute bottom-3 self-center">
                <UnseenSign headPinned repair={repair} side={side} />
              </View>
            </FormBody>
          </View>
          {composer ? <View className="gap-2.5 px-2.5 pb-2.5">{composer}</View> : null}
        </Card>
      </View>
    </KeyboardAvoidingView>
  );
}
