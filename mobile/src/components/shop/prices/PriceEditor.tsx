import type { DeviceKind, PriceChange, PriceList, Shop } from '@mendlane/domain';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PriceTable } from '@/components/discovery/prices/PriceTable';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { Footer } from '@/components/layout/Footer';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { UnsavedGuard } from '@/components/layout/UnsavedGuard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { FormLock } from '@/components/ui/FormLock';
import { IconButton } from '@/components/ui/IconButton';
import type { Loadable } from '@/hooks/loadable';
import { usePriceDraft } from '@/hooks/shop/usePriceDraft';
import {
  addition,
  adjustment,
  editedRows,
  ownPrices,
  removal,
  typedInto,
  type EditedRow,
} from '@/lib/shop/priceDraft';
import { filterPriceRows, toPriceRows, type PriceFilter } from '@/lib/shop/priceRows';
import { AdjustSheet } from './AdjustSheet';
import { EditablePrice } from './EditablePrice';
import { ImportSheet } from './ImportSheet';
import { PriceSheet } from './PriceSheet';
import { PriceTools } from './PriceTools';

const EVERYTHING: PriceFilter = { kind: null, search: '' };
const stays = ({ state }: EditedRow) => state !== 'removed';

interface Props {
  shop: Shop;
  list: PriceList;
  source: Loadable<unknown>;
}

export function PriceEditor({ shop, list, source }: Props) {
  const { t } = useTranslation();
  const { currency, toReview } = list;
  const { draft, change, discard, save, saving, error, conflict } = usePriceDraft(shop, list);
  const [filter, setFilter] = useState(EVERYTHING);
  const [sheet, setSheet] = useState<'add' | 'import' | 'adjust' | EditedRow>();
  const [imported, setImported] = useState<PriceChange[]>();
  // The rows that stopped a save. They are listed alone, and stay while they are mended.
  const [toMend, setToMend] = useState<string[]>();
  const amounts = useRef(new Map<string, TextInput | null>());

  const saved = useMemo(() => toPriceRows(ownPrices(list)), [list]);
  const rows = editedRows(saved, draft, currency);
  const faulty = rows.filter(({ fault }) => fault);
  const count = rows.filter(({ state, fault }) => state ?? fault).length;
  if (imported && count > 0) setImported(undefined);
  if (toMend && count === 0) setToMend(undefined);
  const shown = toMend
    ? rows.filter(({ id }) => toMend.includes(id))
    : filterPriceRows(rows, filter);
  const opened = typeof sheet === 'object' ? sheet : undefined;

  const close = () => setSheet(undefined);
  const add = () => setSheet('add');
  const show = (wanted: PriceFilter) => {
    setToMend(undefined);
    setFilter(wanted);
  };
  const saveOrMend = () => {
    setToMend(faulty.length > 0 ? faulty.map(({ id }) => id) : undefined);
    if (faulty.length > 0) setFilter(EVERYTHING);
    else save();
  };
  const titleOf = (kind: DeviceKind) =>
    shop.deviceKinds.includes(kind)
      ? t(`kinds.many.${kind}`)
      : t('priceEditor.hiddenKind', { kind: t(`kinds.many.${kind}`) });
  const pending = count > 0 || toReview !== undefined;

  return (
    <ScreenFrame
      title={t('priceEditor.title')}
      action={
        pending && (
          <IconButton icon="add" label={t('priceEditor.add')} disabled={saving} onPress={add} />
        )
      }
    >
      <FormLock locked={saving}>
        <PriceTable
          holdsFields
          source={source}
          all={rows}
          shown={shown}
          filter={filter}
          onFilter={show}
          titleOf={titleOf}
          header={
            rows.length > 0 && (
              <PriceTools
                shop={shop}
                list={list}
                unsaved={count > 0}
                imported={imported}
                onUndone={() => setImported(undefined)}
                onOpen={setSheet}
              />
            )
          }
          empty={
            <EmptyState
              icon="pricetags-outline"
              title={t('priceEditor.empty')}
              text={t('priceEditor.emptyHelp')}
            >
              <Button
                look="secondary"
                leadingIcon="cloud-upload-outline"
                label={t('priceEditor.file.importFirst')}
                onPress={() => setSheet('import')}
              />
            </EmptyState>
          }
          renderRow={(row, next) => (
            <EditablePrice
              row={row}
              currency={currency}
              amountRef={(input) => void amounts.current.set(row.id, input)}
              onType={(cell, text) => change(typedInto(row, cell, text, currency))}
              onNext={() => amounts.current.get(next?.id ?? '')?.focus()}
              onOpen={() => setSheet(row)}
              onRemove={() => change(removal(row))}
              onRestore={() => change(addition(rows, row.price))}
            />
          )}
        />
        <Footer>
          <FailureNotice error={error} />
          {toMend && faulty.length > 0 && (
            <FieldProblem problem={t('priceEditor.faulty', { count: faulty.length })} />
          )}
          {pending ? (
            <ButtonRow>
              {count > 0 && (
                <ConfirmButton
                  destructive
                  button={{ look: 'secondary', label: t('priceEditor.discard') }}
                  title={t('priceEditor.discardQuestion')}
                  keepLabel={t('common.unsaved.stay')}
                  confirmLabel={t('common.unsaved.leave')}
                  onConfirm={discard}
                />
              )}
              <Button
                label={
                  toReview
                    ? t('priceEditor.review.confirm', { currency })
                    : t('priceEditor.save', { count })
                }
                busy={saving}
                onPress={saveOrMend}
              />
            </ButtonRow>
          ) : (
            <Button label={t('priceEditor.add')} icon="add" onPress={add} />
          )}
        </Footer>
      </FormLock>
      {(opened ?? sheet === 'add') && (
        <PriceSheet
          price={opened?.price}
          kinds={[
            opened?.price.kind ?? filter.kind ?? shop.deviceKinds[0] ?? 'other',
            ...shop.deviceKinds,
          ]}
          others={rows.filter((row) => stays(row) && row.id !== opened?.id).map((row) => row.price)}
          currency={currency}
          onPut={(price) => change({ ...(opened && removal(opened)), ...addition(rows, price) })}
          onRemove={() => {
            if (opened) change(removal(opened));
            close();
          }}
          onClose={close}
        />
      )}
      {sheet === 'adjust' && (
        <AdjustSheet
          list={list}
          count={shown.filter(stays).length}
          onAdjust={(factor) => change(adjustment(shown.filter(stays), factor, currency))}
          onClose={close}
        />
      )}
      {sheet === 'import' && (
        <ImportSheet
          shop={shop}
          list={list}
          onImported={(changes) => {
            // Undoing a review would show the former currency's figures to customers.
            setImported(toReview ? undefined : changes);
            discard();
            close();
          }}
          onClose={close}
        />
      )}
      {conflict && <ConflictSheet {...conflict} />}
      <UnsavedGuard unsaved={count > 0} onDiscard={discard} />
    </ScreenFrame>
  );
}
