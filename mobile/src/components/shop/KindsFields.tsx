import { useController } from 'react-hook-form';
import { KindTiles } from '@/components/records/KindTiles';
import { FieldProblem } from '@/components/ui/FieldFrame';
import type { ShopSectionProps } from '@/lib/shop/shopForm';

export function KindsFields({ control }: ShopSectionProps) {
  const { field, fieldState } = useController({ control, name: 'deviceKinds' });
  const kinds = field.value;
  return (
    <>
      <KindTiles
        several
        selected={kinds}
        onPress={(kind) =>
          field.onChange(
            kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind],
          )
        }
      />
      <FieldProblem problem={fieldState.error?.message} />
    </>
  );
}
