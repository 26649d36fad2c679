import BedDouble from 'lucide-react-native/icons/bed-double';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Signpost from 'lucide-react-native/icons/signpost';
import Utensils from 'lucide-react-native/icons/utensils';

export const PLACE_ICONS = { restaurant: Utensils, fuel: Fuel, hotel: BedDouble, scenic: Mountain, other: MapPin };

export const PAYMENT_ICONS = { toll: Signpost, fuel: Fuel, food: Utensils, stay: BedDouble, other: ReceiptIndianRupee };
