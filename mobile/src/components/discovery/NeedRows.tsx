import type { Need } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { describeNeed, needKey } from '@/lib/discovery/need';
import { KIND_ICONS } from '@/theme/icons';

export function NeedRows({ needs, onChoose }: { needs: Need[]; onChoose: (need: Need) => void }) {
  const { t } = useTranslation();
  return (
    <Menu title={t('need.suggestions')}>
      {needs.map((need) => {
        const { kind, model, service } = need;
        const action = t(service ? 'need.comparePrices' : 'need.chooseService');
        return (
          <MenuRow
            key={needKey(need)}
            icon={kind ? KIND_ICONS[kind] : 'build-outline'}
            title={describeNeed(need)}
            subtitle={
              kind && model ? t('need.ofKind', { kind: t(`deviceKinds.${kind}`), action }) : action
            }
            onPress={() => onChoose(need)}
          />
        );
      })}
    </Menu>
  );
}
