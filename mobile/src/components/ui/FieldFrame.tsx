import { use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { translateProblem } from '@/lib/problems';
import { moveFocus } from '@/platform/moveFocus';
import { Text } from './Text';
import { ViewportContext } from './viewport';

export interface FrameProps {
  label: string;
  optional?: boolean;
  /** Opposite the label, such as a counter. */
  aside?: string;
  hint?: string;
  problem?: string;
}

interface ProblemProps {
  problem?: string;
  /** The field to focus for it. Without one, the problem itself takes the focus. */
  inputRef?: RefObject<TextInput | null>;
}

export function FieldProblem({ problem, inputRef }: ProblemProps) {
  const viewport = use(ViewportContext);
  const ref = useRef<View>(null);
  const shown = Boolean(problem);
  useEffect(() => {
    const view = ref.current;
    if (!shown || !view) return undefined;
    const focus = () => (inputRef?.current ? inputRef.current.focus() : moveFocus(view));
    return viewport?.addProblem({ view, focus });
  }, [shown, viewport, inputRef]);

  if (!problem) return null;
  return (
    <View ref={ref} accessible className="web:outline-none">
      <Text role="alert" variant="meta" weight="semibold" color="rose-text">
        {translateProblem(problem)}
      </Text>
    </View>
  );
}

export function FieldFrame(props: FrameProps & ProblemProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const { label, hint, problem, inputRef, children } = props;
  const aside = props.optional ? t('common.optional') : props.aside;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="meta" weight="bold" color="ink" className="shrink">
          {label}
        </Text>
        {aside ? (
          <Text variant="meta" className="shrink">
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldProblem problem={problem} inputRef={inputRef} />
      {hint && !problem ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}
