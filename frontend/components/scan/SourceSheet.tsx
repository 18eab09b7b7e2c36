import type { PhotoSlot } from '@thrift/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { openAppSettings } from '@/services/app-settings';
import { pickPhoto, type PhotoSource, type PickOutcome } from '@/services/capture';
import { SLOT_GUIDES } from './slots';

interface SourceSheetProps {
  slot: PhotoSlot;
  onClose(): void;
}

export function SourceSheet({ slot, onClose }: SourceSheetProps): ReactElement {
  const [outcome, setOutcome] = useState<PickOutcome>();
  const picking = useRef(false);
  const { name, advice } = SLOT_GUIDES[slot];

  // The sheet stays up meanwhile: iOS cannot present the camera while a modal is on its way out.
  async function pick(source: PhotoSource): Promise<void> {
    if (picking.current) return;
    picking.current = true;
    const result = await pickPhoto(slot, source);
    picking.current = false;
    if (result === 'picked') onClose();
    else setOutcome(result);
  }

  const denied = outcome === 'denied';
  return (
    <Sheet title={`${name} photo`} onClose={onClose}>
      <Text tone="muted" className="mb-1">
        {advice}
      </Text>
      {denied && (
        <Banner
          kind="warning"
          title="Camera access is off"
          message="Allow the camera in settings, or use a photo from your gallery."
          action={openAppSettings ? { label: 'Open settings', onPress: openAppSettings } : undefined}
        />
      )}
      {outcome === 'failed' && (
        <Banner kind="error" title="No photo came back" message="Try again, or choose a different photo." />
      )}
      <Button
        label="Take photo"
        icon={Camera}
        variant={denied ? 'outline' : 'filled'}
        onPress={() => pick('camera')}
      />
      <Button
        label="Choose from gallery"
        icon={Images}
        variant={denied ? 'filled' : 'outline'}
        onPress={() => pick('gallery')}
      />
    </Sheet>
  );
}
