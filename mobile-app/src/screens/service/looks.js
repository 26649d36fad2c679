import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Hammer from 'lucide-react-native/icons/hammer';
import IdCard from 'lucide-react-native/icons/id-card';
import Leaf from 'lucide-react-native/icons/leaf';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import Wrench from 'lucide-react-native/icons/wrench';

const ICONS = {
  oilChange: Droplet,
  tyreRotation: RefreshCw,
  brakePads: Disc3,
  battery: BatteryCharging,
  generalService: Wrench,
  insurance: ShieldCheck,
  puc: Leaf,
  registration: IdCard,
  fitness: ClipboardCheck,
  permit: Stamp,
  cngTest: Cylinder,
};

export const iconOf = (type) => ICONS[type] ?? Hammer;

export const STATUS_TONES = { overdue: 'bad', due: 'due', upcoming: 'good', snoozed: 'quiet' };
