import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeCameraProps } from './scannerTypes';

/** Fills its parent, and has the camera on while it is mounted. */
export function CodeCamera({ onCode, onFault }: CodeCameraProps) {
  const [allowed, setAllowed] = useState(false);
  const fail = useEffectEvent(onFault);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : fail('denied')),
      () => fail('unavailable'),
    );
  }, []);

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
