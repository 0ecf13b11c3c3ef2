import { CameraView, useCameraPermissions } from 'expo-camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { phone } from '../platform/phone';
import { Banner, Button, Sheet } from '../ui';

export interface ScanButtonProps {
  onScanned: (text: string) => void;
}

export function ScanButton({ onScanned }: ScanButtonProps): ReactElement | null {
  const [permission, requestPermission] = useCameraPermissions();
  const [open, setOpen] = useState(false);
  const start = async (): Promise<void> => {
    await requestPermission();
    setOpen(true);
  };
  return (
    <>
      <Button icon={ScanLine} label="Scan a QR code" onPress={start} />
      {open && (
        <Sheet title="Scan a QR code" onClose={() => setOpen(false)}>
          {permission?.granted ? (
            <CameraView
              style={{ aspectRatio: 1 }}
              barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
              onBarcodeScanned={({ data }) => {
                setOpen(false);
                onScanned(data);
              }}
            />
          ) : (
            <Banner
              tone="open"
              message="The camera is not allowed."
              detail="Allow it in Settings, or type the address."
              action={{ label: 'Open settings', onPress: phone.permissions.openSettings }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
