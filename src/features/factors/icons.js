import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower-2';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wine from 'lucide-react-native/icons/wine';
import { factorKind } from '#core/factors/index.js';

export const KIND_ICONS = { yesNo: CircleCheck, count: Hash, scale: Gauge, medicine: Pill };

const CATALOGUE_ICONS = new Map(
  Object.entries({
    coffee: Coffee,
    alcohol: Wine,
    weatherChange: CloudSunRain,
    exercise: Dumbbell,
    heat: Sun,
    cold: Snowflake,
    pollen: Flower,
    strongScents: SprayCan,
    infection: Thermometer,
    travel: Plane,
  }),
);

export const iconOf = (factor) => CATALOGUE_ICONS.get(factor.id) ?? KIND_ICONS[factorKind(factor)];
