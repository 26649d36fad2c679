import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const CATEGORY_ICONS = {
  fuel: Fuel,
  toll: Signpost,
  parking: SquareParking,
  washing: Droplets,
  fine: Siren,
  service: Wrench,
  insurance: ShieldCheck,
  mod: Sparkles,
  other: ReceiptIndianRupee,
};

export const iconOf = ({ category, fuelType }) =>
  fuelType === 'electric' ? Zap : (CATEGORY_ICONS[category] ?? CATEGORY_ICONS.other);
