import type { Shop, TeamNews } from '@mendlane/domain';
import { formatPhone } from '@mendlane/domain/phone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useDismissNews } from '@/hooks/team/useTeam';
import { describeTeamNews } from '@/lib/team/teamNews';

export function ContactCheck({ shop, news }: { shop: Shop; news: TeamNews }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismiss = useDismissNews();
  return (
    <Notice {...describeTeamNews(news)}>
      <Menu>
        <MenuRow
          icon="storefront-outline"
          title={shop.name}
          subtitle={t('team.contact.changeName')}
          onPress={() => navigation.navigate('ShopEdit', { section: 'basics' })}
        />
        <MenuRow
          icon="call-outline"
          tone="emerald"
          title={shop.phone ? formatPhone(shop.phone) : t('team.contact.noPhone')}
          subtitle={t(shop.phone ? 'team.contact.changePhone' : 'team.contact.addPhone')}
          onPress={() => navigation.navigate('ShopEdit', { section: 'address' })}
        />
      </Menu>
      <FailureNotice error={dismiss.error} />
      <Button
        look="secondary"
        leadingIcon="checkmark"
        label={t('team.contact.confirm')}
        busy={dismiss.isPending}
        onPress={() => dismiss.mutate(news.id)}
      />
    </Notice>
  );
}
