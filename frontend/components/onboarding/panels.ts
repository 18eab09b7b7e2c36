import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Scale from 'lucide-react-native/icons/scale';
import { AFFILIATION_DISCLAIMER, ESTIMATE_DISCLAIMER } from '@/constants/disclaimers';

interface Panel {
  icon: LucideIcon;
  title: string;
  text: string;
}

export const PANELS: [Panel, ...Panel[]] = [
  {
    icon: Camera,
    title: 'Know before you buy',
    text: 'Photograph an item and its tag. See what it is, what it resells for, and a verdict: Buy, Borderline or Skip.',
  },
  {
    icon: DollarSign,
    title: 'Estimates, not promises',
    text: `${ESTIMATE_DISCLAIMER} One tap shows what the item really sold for on eBay.`,
  },
  {
    icon: Scale,
    title: 'Independent',
    text: `${AFFILIATION_DISCLAIMER} Your scans stay on this device, and the server never stores your photos.`,
  },
];
