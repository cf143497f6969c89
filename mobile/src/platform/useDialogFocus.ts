/** A phone's modal moves the focus by itself. */
export const useDialogFocus: (step: string) => void = () => undefined;
