// Each icon comes from its own file: the package's root would bundle all of them.
import week from 'lucide-react-native/icons/calendar';
import camera from 'lucide-react-native/icons/camera';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import back from 'lucide-react-native/icons/chevron-left';
import forward from 'lucide-react-native/icons/chevron-right';
import up from 'lucide-react-native/icons/chevron-up';
import clock from 'lucide-react-native/icons/clock';
import offline from 'lucide-react-native/icons/cloud-off';
import list from 'lucide-react-native/icons/list';
import map from 'lucide-react-native/icons/map';
import text from 'lucide-react-native/icons/message-square';
import navigate from 'lucide-react-native/icons/navigation';
import call from 'lucide-react-native/icons/phone';
import plus from 'lucide-react-native/icons/plus';
import route from 'lucide-react-native/icons/route';
import share from 'lucide-react-native/icons/share';
import skip from 'lucide-react-native/icons/skip-forward';
import addToHome from 'lucide-react-native/icons/square-plus';
import note from 'lucide-react-native/icons/sticky-note';
import warning from 'lucide-react-native/icons/triangle-alert';
import undo from 'lucide-react-native/icons/undo-2';
import upload from 'lucide-react-native/icons/upload';
import account from 'lucide-react-native/icons/user-round';
import { useTheme } from './theme.js';

const SHAPES = {
  account,
  addToHome,
  back,
  call,
  camera,
  check,
  clock,
  down,
  forward,
  list,
  map,
  navigate,
  note,
  offline,
  plus,
  route,
  share,
  skip,
  text,
  undo,
  up,
  upload,
  warning,
  week,
};
const STROKE = 2.6;
const KEEP_SIZE = { flexShrink: 0 };

/** @typedef {keyof typeof SHAPES} IconName */

/**
 * Decoration: the word beside it carries the meaning.
 * @param {{ name: IconName, tone?: import('./theme.js').Tone, size?: number }} props
 */
export function Icon({ name, tone = 'plain', size = 24 }) {
  const Shape = SHAPES[name];
  const color = useTheme().tones[tone].text;
  return <Shape aria-hidden size={size} color={color} strokeWidth={STROKE} style={KEEP_SIZE} />;
}
