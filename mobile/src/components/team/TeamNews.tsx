import type { Shop, TeamNews as News } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Menu } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useDismissNews, useTeam } from '@/hooks/team/useTeam';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/lib/relativeTime';
import { describeTeamNews } from '@/lib/team/teamNews';
import { ContactCheck } from './ContactCheck';

function NewsRow({ news }: { news: News }) {
  const { t } = useTranslation();
  const now = useNow();
  const dismiss = useDismissNews();
  const { icon, tone, title, text } = describeTeamNews(news);
  return (
    <View className="gap-3 p-3.5">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="note" color="muted">
            {text}
          </Text>
          <Text variant="caption">{formatMoment(news.at, now)}</Text>
        </View>
        <View className="-m-2">
          <IconButton
            look="plain"
            icon="close"
            label={t('team.news.dismiss', { title })}
            disabled={dismiss.isPending}
            onPress={() => dismiss.mutate(news.id)}
          />
        </View>
      </View>
      <FailureNotice error={dismiss.error} />
    </View>
  );
}

/** What the owner has yet to dismiss. Nobody else has any. */
export function TeamNews({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const all = useTeam().data?.news ?? [];
  const check = all.find(({ kind }) => kind === 'check_contact');
  const rows = all.filter((news) => news !== check);
  return (
    <>
      {rows.length > 0 && (
        <Menu title={t('team.news.title')}>
          {rows.map((news) => (
            <NewsRow key={news.id} news={news} />
          ))}
        </Menu>
      )}
      {check && <ContactCheck shop={shop} news={check} />}
    </>
  );
}
