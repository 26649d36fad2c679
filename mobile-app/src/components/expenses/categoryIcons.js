import Droplets from 'lucide-react-native/icons/droplets';
import FileText from 'lucide-react-native/icons/file-text';
import Fuel from 'lucide-react-native/icons/fuel';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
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
  papers: FileText,
  emi: Landmark,
  rent: KeyRound,
  mod: Sparkles,
  other: ReceiptIndianRupee,
};

export const iconOf = ({ category, fuelType }) =>
  fuelType === 'electric' ? Zap : (CATEGORY_ICONS[category] ?? CATEGORY_ICONS.other);
