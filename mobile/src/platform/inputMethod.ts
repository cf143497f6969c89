/** A phone's keyboard keeps its own keys, and React Native tells nothing of what it composes. */
export const useSettledText = (value: string, onChangeText: (text: string) => void) => ({
  value,
  onChangeText,
});
