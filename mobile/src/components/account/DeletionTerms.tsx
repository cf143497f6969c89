import { ERASURE } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';

const TERMS = [
  ['locked', 'lock-closed-outline', 'rose'],
  ['erased', 'trash-outline', 'rose'],
  ['kept', 'document-text-outline', 'grey'],
] as const;

export function DeletionTerms({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Menu title={title}>
      {TERMS.map(([term, icon, tone]) => (
        <Explanation
          key={term}
          icon={icon}
          tone={tone}
          title={t(`deletion.terms.${term}.title`, { ...ERASURE })}
          text={t(`deletion.terms.${term}.text`, { ...ERASURE })}
        />
      ))}
    </Menu>
  );
}
