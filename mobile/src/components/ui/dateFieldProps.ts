import type { FrameProps } from './FieldFrame';

/** Dates are YYYY-MM-DD, and belong to no zone. */
export interface DateFieldProps extends FrameProps {
  value: string;
  /** In a browser, a half-typed date comes as empty text. */
  onChange: (date: string) => void;
  earliest?: string;
  latest?: string;
}
