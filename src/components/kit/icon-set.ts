import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BanIcon from 'lucide-react-native/icons/ban';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CameraIcon from 'lucide-react-native/icons/camera';
import ChartNoAxesColumnIcon from 'lucide-react-native/icons/chart-no-axes-column';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleUserRoundIcon from 'lucide-react-native/icons/circle-user-round';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import CopyIcon from 'lucide-react-native/icons/copy';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import FootballIcon from 'lucide-react-native/icons/football';
import HashIcon from 'lucide-react-native/icons/hash';
import ImageIcon from 'lucide-react-native/icons/image';
import InfoIcon from 'lucide-react-native/icons/info';
import LinkIcon from 'lucide-react-native/icons/link';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MinusIcon from 'lucide-react-native/icons/minus';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SearchIcon from 'lucide-react-native/icons/search';
import Share2Icon from 'lucide-react-native/icons/share-2';
import ShieldIcon from 'lucide-react-native/icons/shield';
import ShuffleIcon from 'lucide-react-native/icons/shuffle';
import StarIcon from 'lucide-react-native/icons/star';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UnlinkIcon from 'lucide-react-native/icons/unlink';
import UsersIcon from 'lucide-react-native/icons/users';
import WhistleIcon from 'lucide-react-native/icons/whistle';
import XIcon from 'lucide-react-native/icons/x';

export const ICONS = {
  account: CircleUserRoundIcon,
  add: PlusIcon,
  back: ChevronLeftIcon,
  ball: FootballIcon,
  ban: BanIcon,
  calendar: CalendarDaysIcon,
  camera: CameraIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  code: HashIcon,
  collapse: ChevronUpIcon,
  copy: CopyIcon,
  delete: Trash2Icon,
  down: ArrowDownIcon,
  edit: PencilIcon,
  expand: ChevronDownIcon,
  forward: ChevronRightIcon,
  image: ImageIcon,
  info: InfoIcon,
  link: LinkIcon,
  mail: MailIcon,
  money: BanknoteIcon,
  more: EllipsisIcon,
  note: StickyNoteIcon,
  offline: CloudOffIcon,
  paste: ClipboardListIcon,
  pause: PauseIcon,
  play: PlayIcon,
  players: UsersIcon,
  remove: MinusIcon,
  retry: RotateCcwIcon,
  search: SearchIcon,
  share: Share2Icon,
  shield: ShieldIcon,
  shuffle: ShuffleIcon,
  signOut: LogOutIcon,
  standings: ListOrderedIcon,
  star: StarIcon,
  stats: ChartNoAxesColumnIcon,
  substitution: ArrowUpDownIcon,
  trophy: TrophyIcon,
  undo: Undo2Icon,
  unlink: UnlinkIcon,
  upload: CloudUploadIcon,
  warning: TriangleAlertIcon,
  whistle: WhistleIcon,
};

export type IconName = keyof typeof ICONS;
