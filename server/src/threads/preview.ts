import { drawCard, type CardTask } from '../features/discovery/previews/draw-card';
import { openTypst, type Typst } from '../pdf/typst';

let typst: Typst | undefined;

export default (task: CardTask): Promise<Uint8Array> =>
  drawCard(task, (typst ??= openTypst(task.fontsDir)));
