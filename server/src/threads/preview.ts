import { drawCard, type CardTask } from '../features/discovery/previews/draw-card';
import { openFonts, type Fonts } from '../pdf/fonts';

let fonts: Fonts | undefined;

export default (task: CardTask): Promise<Uint8Array> =>
  drawCard(task, (fonts ??= openFonts(task.fontsDir)));
