export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}
