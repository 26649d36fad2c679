import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Hammer from 'lucide-react-native/icons/hammer';
import IdCard from 'lucide-react-native/icons/id-card';
import Leaf from 'lucide-react-native/icons/leaf';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';

const ICONS = {
  oilChange: Droplet,
  tyreRotation: RefreshCw,
  brakePads: Disc3,
  battery: BatteryCharging,
  generalService: Wrench,
  tyreChange: LifeBuoy,
  wheelAlignment: MoveHorizontal,
  chain: Link,
  clutch: Cog,
  airFilter: Wind,
  coolant: ThermometerSnowflake,
  insurance: ShieldCheck,
  puc: Leaf,
  registration: FileText,
  fitness: ClipboardCheck,
  permit: Stamp,
  cngTest: Cylinder,
  otherPaper: Files,
  licence: IdCard,
};

export const iconOf = (type) => ICONS[type] ?? Hammer;

export const STATUS_TONES = { overdue: 'bad', due: 'due', upcoming: 'good', snoozed: 'quiet' };
