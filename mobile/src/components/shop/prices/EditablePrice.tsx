import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { FieldProblem } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Unit } from '@/components/ui/Unit';
import { typedMoney } from '@/lib/money';
import type { Cell, EditedRow } from '@/lib/shop/priceDraft';
import { describeModelAndTime, modelName, priceName } from '@/lib/shop/priceWords';
import { useTextRoom } from '@/theme/useTextRoom';
import { useWideScreen } from '@/theme/useWideScreen';
import { ChangePill } from './ChangePill';

interface Props {
  row: EditedRow;
  currency: string;
  amountRef: Ref<TextInput>;
  onType: (cell: Cell, text: string) => void;
  onNext: () => void;
  onOpen: () => void;
  onRemove: () => void;
  onRestore: () => void;
}

/** The amount is typed in place. A wide screen has a column for each part, and the time too. */
export function EditablePrice({ row, currency, amountRef, onType, ...on }: Props) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const { price, entry, state, fault } = row;
  const amount = typedMoney(price.fromMinor, currency);
  const nameRoom = useTextRoom(110);
  const columnRoom = useTextRoom(150);
  const amountRoom = useTextRoom(60 + 10 * Math.max(7, amount.length));
  const minutesRoom = useTextRoom(112);
  const name = priceName(price);
  const removed = state === 'removed';
  const cell = (which: Cell, saved: string) => ({
    value: entry?.typed?.[which] ?? saved,
    invalid: fault?.cell === which,
    selectTextOnFocus: true,
    onChangeText: (text: string) => onType(which, text),
  });

  return (
    <View className={`gap-1 pl-3.5 pr-2 ${wide ? 'py-1' : 'py-2'}`}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Tappable
          accessibilityHint={t('priceEditor.form.edit')}
          disabled={removed}
          onPress={on.onOpen}
          className={`min-h-12 ${wide ? 'flex-row flex-wrap content-center items-center gap-x-2' : 'justify-center'}`}
          style={nameRoom}
        >
          <View className="flex-row flex-wrap items-center gap-x-2" style={wide && columnRoom}>
            <Text variant="rowTitle" className={removed ? 'shrink line-through' : 'shrink'}>
              {t(`services.${price.service}`)}
            </Text>
            {state && <ChangePill state={state} />}
          </View>
          {wide ? (
            <View style={columnRoom}>
              <Text>{modelName(price)}</Text>
            </View>
          ) : (
            <Text variant="meta">{describeModelAndTime(price)}</Text>
          )}
        </Tappable>
        {removed ? (
          <IconButton
            icon="arrow-undo-outline"
            label={t('priceEditor.restore', { name })}
            onPress={on.onRestore}
          />
        ) : (
          <View style={{ ...amountRoom, flexGrow: 0 }}>
            <Input
              ref={amountRef}
              aria-label={t('priceEditor.amountOf', { name })}
              inputMode="decimal"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={on.onNext}
              trailing={<Unit name={currency} />}
              {...cell('fromMinor', amount)}
            />
          </View>
        )}
        {wide && !removed && (
          <>
            <View style={{ ...minutesRoom, flexGrow: 0 }}>
              <Input
                aria-label={t('priceEditor.minutesOf', { name })}
                inputMode="numeric"
                trailing={<Unit name={t('priceEditor.minutesUnit')} />}
                {...cell('minutes', String(price.minutes ?? ''))}
              />
            </View>
            <IconButton
              look="plain"
              icon="trash-outline"
              label={t('priceEditor.remove', { name })}
              onPress={on.onRemove}
            />
          </>
        )}
      </View>
      <FieldProblem problem={fault?.problem} />
    </View>
  );
}
