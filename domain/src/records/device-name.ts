import { foldText } from '../text';

/** "Apple iPhone 14", without doubling a brand that was typed into the model as well. */
export const deviceName = ({ brand, model }: { brand: string; model: string }): string =>
  `${foldText(model)} `.startsWith(`${foldText(brand)} `) ? model : `${brand} ${model}`;
