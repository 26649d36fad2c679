import Armchair from 'lucide-react-native/icons/armchair';
import CarFront from 'lucide-react-native/icons/car-front';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Speaker from 'lucide-react-native/icons/speaker';
import Wind from 'lucide-react-native/icons/wind';

export const CATEGORY_ICONS = {
  exhaust: Wind,
  lighting: Lightbulb,
  alloys: LifeBuoy,
  seatCovers: Armchair,
  suspension: MoveVertical,
  bodyKit: CarFront,
  audio: Speaker,
  wrap: PaintRoller,
  performance: Gauge,
};
