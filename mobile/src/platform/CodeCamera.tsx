import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeCameraProps } from './scannerTypes';

/** Fills its parent, and has the camera on while it is mounted. */
export function CodeCamera({ onCode, onFault }: CodeCameraProps) {
  const [permission] = useCameraPermissions({ request: true });
  const allowed = permission?.granted;
  const fail = useEffectEvent(onFault);
  useEffect(() => {
    if (allowed === false) fail('denied');
  }, [allowed]);

  return (
    allowed && (
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={() => onFault('unavailable')}
      />
    )
  );
}
