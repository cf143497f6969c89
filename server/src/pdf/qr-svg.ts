import { QR_OPTIONS, qrShape } from '@mendlane/domain';
import { encode } from 'uqr';

export function qrSvg(value: string): string {
  const { side, path } = qrShape(encode(value, QR_OPTIONS));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><rect width="${side}" height="${side}" rx="2" fill="#fff"/><path d="${path}" fill="#000"/></svg>`;
}
