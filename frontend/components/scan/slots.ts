import type { PhotoSlot } from '@thrift/core';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

interface SlotGuide {
  name: string;
  Icon: LucideIcon;
  /** Shown in the empty slot. */
  hint: string;
  /** Shown just before the camera opens. */
  advice: string;
}

export const SLOT_GUIDES: Record<PhotoSlot, SlotGuide> = {
  item: {
    name: 'Item',
    Icon: Camera,
    hint: 'Fill the frame with it',
    advice: 'Show one item, whole, with its front to the camera.',
  },
  tag: {
    name: 'Tag',
    Icon: Tag,
    hint: 'Brand or care label',
    advice: 'Hold the label flat and get close enough to read the small print.',
  },
  detail: {
    name: 'Detail',
    Icon: ZoomIn,
    hint: 'Mark, code or flaw',
    advice: "Get close to a maker's mark, model number, barcode or flaw.",
  },
};
