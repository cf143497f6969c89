import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before a screen with unsaved changes is left. */
export function UnsavedGuard({ unsaved, onDiscard }: { unsaved: boolean; onDiscard: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  return (
    <ConfirmSheet
      destructive
      title={t('common.unsaved.title')}
      subtitle={t('common.unsaved.text')}
      keepLabel={t('common.unsaved.stay')}
      confirmLabel={t('common.unsaved.leave')}
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        onDiscard();
        navigation.dispatch(leaving);
      }}
    />
  );
}
