import { useEffect, useEffectEvent, useRef } from 'react';
import type { CodeCameraProps } from './scannerTypes';

const BETWEEN_LOOKS_MS = 120;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const wasDenied = (error: unknown) =>
  error instanceof DOMException && error.name === 'NotAllowedError';

// Not expo-camera, whose decoder for browsers comes from another host.
async function watch(video: HTMLVideoElement, signal: AbortSignal, onCode: (text: string) => void) {
  const { QRCanvas, rearCamera } = await import('qr/dom.js');
  const camera = await rearCamera(video);
  try {
    const canvas = new QRCanvas();
    while (!signal.aborted) {
      const text = await camera.readFrame(canvas, true);
      if (typeof text === 'string') onCode(text);
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_LOOKS_MS));
    }
  } finally {
    camera.stop();
  }
}

export function CodeCamera({ onCode, onFault }: CodeCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  const fail = useEffectEvent(onFault);

  useEffect(() => {
    if (!video.current) return;
    const leaving = new AbortController();
    watch(video.current, leaving.signal, (text) => found(text)).catch((error: unknown) => {
      if (!leaving.signal.aborted) fail(wasDenied(error) ? 'denied' : 'unavailable');
    });
    return () => leaving.abort();
  }, []);

  return <video ref={video} aria-hidden muted style={FILL} />;
}
