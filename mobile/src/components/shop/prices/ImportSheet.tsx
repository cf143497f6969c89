import type { PriceChange, PriceList, Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormLock } from '@/components/ui/FormLock';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useEditPrices } from '@/hooks/shop/usePriceDraft';
import { usePriceFile } from '@/hooks/shop/usePriceFile';
import { changesFromFile, ownPrices, stateOf } from '@/lib/shop/priceDraft';
import { ChangeList } from './ChangeList';
import { ChangePill } from './ChangePill';
import { FileGuide } from './FileGuide';

interface Props {
  shop: Shop;
  list: PriceList;
  onImported: (changes: PriceChange[]) => void;
  onClose: () => void;
}

export function ImportSheet({ shop, list, onImported, onClose }: Props) {
  const { t } = useTranslation();
  const { preview, choose } = usePriceFile(shop.id);
  const edit = useEditPrices(shop, list);
  // Figures in a former currency should not be shown merely because the file leaves them out.
  const [removesRest, setRemovesRest] = useState(list.toReview !== undefined);
  const file = preview.data;
  const { updates, removals } = changesFromFile(ownPrices(list), file?.items ?? []);
  const changes = removesRest ? [...removals, ...updates] : updates;
  const unchanged = (file?.items.length ?? 0) - updates.length;
  const removeRest = t('priceEditor.file.removeRest', { count: removals.length });

  return (
    <Sheet
      title={t('priceEditor.file.title')}
      subtitle={file ? undefined : t('priceEditor.file.help')}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={edit.error} />
          {file && changes.length > 0 && (
            <Button
              label={t('priceEditor.file.apply', { count: changes.length })}
              icon="checkmark"
              busy={edit.isPending}
              onPress={() => edit.mutate(changes, { onSuccess: () => onImported(changes) })}
            />
          )}
          <Button
            look={file ? 'secondary' : 'primary'}
            leadingIcon="document-outline"
            label={t(preview.isIdle ? 'priceEditor.file.choose' : 'priceEditor.file.chooseAnother')}
            busy={preview.isPending}
            disabled={edit.isPending}
            onPress={() => {
              edit.reset();
              choose();
            }}
          />
        </>
      }
    >
      {file ? (
        <FormLock locked={edit.isPending}>
          <View role="status" className="flex-row flex-wrap gap-1.5">
            {(['added', 'changed', 'removed'] as const).map((state) => {
              const count = changes.filter((change) => stateOf(change) === state).length;
              return count > 0 && <ChangePill key={state} state={state} count={count} />;
            })}
            {unchanged > 0 && (
              <Pill tone="grey" label={t('priceEditor.file.same', { count: unchanged })} />
            )}
          </View>
          {[...new Set(file.ignoredColumns)].map((heading) => (
            <IconLine
              key={heading}
              icon="information-circle-outline"
              color="amber-text"
              text={t('priceEditor.file.ignored', { heading })}
            />
          ))}
          {removals.length > 0 && (
            <View className="min-h-[44px] flex-row items-center gap-3">
              <Text variant="label" className="flex-1">
                {removeRest}
              </Text>
              <Toggle label={removeRest} value={removesRest} onChange={setRemovesRest} />
            </View>
          )}
          {changes.length > 0 ? (
            <ChangeList changes={changes} currency={list.currency} />
          ) : (
            <Notice tone="emerald" icon="checkmark-circle" text={t('priceEditor.file.nothing')} />
          )}
        </FormLock>
      ) : (
        <FileGuide error={preview.error} />
      )}
    </Sheet>
  );
}
