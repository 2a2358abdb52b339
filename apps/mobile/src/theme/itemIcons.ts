import type { IconName } from "@ringlet/domain/appearance/appearanceSchema";
import type { LucideIcon } from "lucide-react-native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Activity from "lucide-react-native/icons/activity";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Apple from "lucide-react-native/icons/apple";
import Armchair from "lucide-react-native/icons/armchair";
import Award from "lucide-react-native/icons/award";
import Baby from "lucide-react-native/icons/baby";
import Backpack from "lucide-react-native/icons/backpack";
import Bath from "lucide-react-native/icons/bath";
import BatteryLow from "lucide-react-native/icons/battery-low";
import Bed from "lucide-react-native/icons/bed";
import BellOff from "lucide-react-native/icons/bell-off";
import Bike from "lucide-react-native/icons/bike";
import Bird from "lucide-react-native/icons/bird";
import BookMarked from "lucide-react-native/icons/book-marked";
import BookOpen from "lucide-react-native/icons/book-open";
import Brain from "lucide-react-native/icons/brain";
import Briefcase from "lucide-react-native/icons/briefcase";
import Brush from "lucide-react-native/icons/brush";
import Bus from "lucide-react-native/icons/bus";
import Cake from "lucide-react-native/icons/cake";
import Calculator from "lucide-react-native/icons/calculator";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Car from "lucide-react-native/icons/car";
import Carrot from "lucide-react-native/icons/carrot";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ChefHat from "lucide-react-native/icons/chef-hat";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import Cloud from "lucide-react-native/icons/cloud";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Code from "lucide-react-native/icons/code";
import Coffee from "lucide-react-native/icons/coffee";
import Coins from "lucide-react-native/icons/coins";
import Compass from "lucide-react-native/icons/compass";
import CookingPot from "lucide-react-native/icons/cooking-pot";
import Croissant from "lucide-react-native/icons/croissant";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Dices from "lucide-react-native/icons/dices";
import DoorOpen from "lucide-react-native/icons/door-open";
import Drama from "lucide-react-native/icons/drama";
import Droplets from "lucide-react-native/icons/droplets";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Ear from "lucide-react-native/icons/ear";
import EggFried from "lucide-react-native/icons/egg-fried";
import Eye from "lucide-react-native/icons/eye";
import Feather from "lucide-react-native/icons/feather";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Flower2 from "lucide-react-native/icons/flower-2";
import Folder from "lucide-react-native/icons/folder";
import Footprints from "lucide-react-native/icons/footprints";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Gift from "lucide-react-native/icons/gift";
import GlassWater from "lucide-react-native/icons/glass-water";
import Globe from "lucide-react-native/icons/globe";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Guitar from "lucide-react-native/icons/guitar";
import Hammer from "lucide-react-native/icons/hammer";
import Hand from "lucide-react-native/icons/hand";
import HandHeart from "lucide-react-native/icons/hand-heart";
import Handshake from "lucide-react-native/icons/handshake";
import Headphones from "lucide-react-native/icons/headphones";
import Heart from "lucide-react-native/icons/heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Hourglass from "lucide-react-native/icons/hourglass";
import House from "lucide-react-native/icons/house";
import ImageIcon from "lucide-react-native/icons/image";
import Inbox from "lucide-react-native/icons/inbox";
import KeyRound from "lucide-react-native/icons/key-round";
import Keyboard from "lucide-react-native/icons/keyboard";
import Lamp from "lucide-react-native/icons/lamp";
import Languages from "lucide-react-native/icons/languages";
import Laptop from "lucide-react-native/icons/laptop";
import Leaf from "lucide-react-native/icons/leaf";
import Library from "lucide-react-native/icons/library";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import MonitorOff from "lucide-react-native/icons/monitor-off";
import Moon from "lucide-react-native/icons/moon";
import MoonStar from "lucide-react-native/icons/moon-star";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import Newspaper from "lucide-react-native/icons/newspaper";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Package from "lucide-react-native/icons/package";
import Palette from "lucide-react-native/icons/palette";
import PawPrint from "lucide-react-native/icons/paw-print";
import PenLine from "lucide-react-native/icons/pen-line";
import Pencil from "lucide-react-native/icons/pencil";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Phone from "lucide-react-native/icons/phone";
import Piano from "lucide-react-native/icons/piano";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Plug from "lucide-react-native/icons/plug";
import Presentation from "lucide-react-native/icons/presentation";
import Puzzle from "lucide-react-native/icons/puzzle";
import Receipt from "lucide-react-native/icons/receipt";
import Recycle from "lucide-react-native/icons/recycle";
import Refrigerator from "lucide-react-native/icons/refrigerator";
import Repeat from "lucide-react-native/icons/repeat";
import Route from "lucide-react-native/icons/route";
import Salad from "lucide-react-native/icons/salad";
import Sandwich from "lucide-react-native/icons/sandwich";
import Scissors from "lucide-react-native/icons/scissors";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Shirt from "lucide-react-native/icons/shirt";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import ShowerHead from "lucide-react-native/icons/shower-head";
import Smartphone from "lucide-react-native/icons/smartphone";
import Smile from "lucide-react-native/icons/smile";
import Sofa from "lucide-react-native/icons/sofa";
import Soup from "lucide-react-native/icons/soup";
import Sparkles from "lucide-react-native/icons/sparkles";
import SprayCan from "lucide-react-native/icons/spray-can";
import Sprout from "lucide-react-native/icons/sprout";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import Tag from "lucide-react-native/icons/tag";
import Target from "lucide-react-native/icons/target";
import Telescope from "lucide-react-native/icons/telescope";
import Tent from "lucide-react-native/icons/tent";
import Timer from "lucide-react-native/icons/timer";
import Trash2 from "lucide-react-native/icons/trash-2";
import TreeDeciduous from "lucide-react-native/icons/tree-deciduous";
import Trees from "lucide-react-native/icons/trees";
import Trophy from "lucide-react-native/icons/trophy";
import Tv from "lucide-react-native/icons/tv";
import Umbrella from "lucide-react-native/icons/umbrella";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import Volleyball from "lucide-react-native/icons/volleyball";
import Wallet from "lucide-react-native/icons/wallet";
import WashingMachine from "lucide-react-native/icons/washing-machine";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import Wind from "lucide-react-native/icons/wind";
import Wrench from "lucide-react-native/icons/wrench";

export const ITEM_ICONS: Record<IconName, LucideIcon> = {
  "circle-check": CircleCheck,
  star: Star,
  heart: Heart,
  sparkles: Sparkles,
  target: Target,
  flag: Flag,
  trophy: Trophy,
  award: Award,
  repeat: Repeat,
  footprints: Footprints,
  bike: Bike,
  dumbbell: Dumbbell,
  "person-standing": PersonStanding,
  accessibility: Accessibility,
  activity: Activity,
  volleyball: Volleyball,
  "waves-ladder": WavesLadder,
  mountain: Mountain,
  route: Route,
  hand: Hand,
  armchair: Armchair,
  bed: Bed,
  moon: Moon,
  "moon-star": MoonStar,
  "alarm-clock": AlarmClock,
  sunrise: Sunrise,
  sunset: Sunset,
  sun: Sun,
  lamp: Lamp,
  "battery-low": BatteryLow,
  "glass-water": GlassWater,
  "cup-soda": CupSoda,
  coffee: Coffee,
  apple: Apple,
  carrot: Carrot,
  salad: Salad,
  sandwich: Sandwich,
  soup: Soup,
  "egg-fried": EggFried,
  croissant: Croissant,
  utensils: Utensils,
  "cooking-pot": CookingPot,
  "chef-hat": ChefHat,
  refrigerator: Refrigerator,
  "shopping-basket": ShoppingBasket,
  wind: Wind,
  leaf: Leaf,
  feather: Feather,
  cloud: Cloud,
  "cloud-sun": CloudSun,
  smile: Smile,
  ear: Ear,
  eye: Eye,
  hourglass: Hourglass,
  timer: Timer,
  clock: Clock,
  "book-open": BookOpen,
  "book-marked": BookMarked,
  library: Library,
  "graduation-cap": GraduationCap,
  brain: Brain,
  languages: Languages,
  lightbulb: Lightbulb,
  puzzle: Puzzle,
  calculator: Calculator,
  "flask-conical": FlaskConical,
  telescope: Telescope,
  globe: Globe,
  newspaper: Newspaper,
  headphones: Headphones,
  keyboard: Keyboard,
  code: Code,
  "notebook-pen": NotebookPen,
  pencil: Pencil,
  "pen-line": PenLine,
  "file-text": FileText,
  folder: Folder,
  "list-checks": ListChecks,
  "clipboard-list": ClipboardList,
  "calendar-days": CalendarDays,
  "calendar-check": CalendarCheck,
  backpack: Backpack,
  briefcase: Briefcase,
  laptop: Laptop,
  inbox: Inbox,
  presentation: Presentation,
  palette: Palette,
  brush: Brush,
  camera: Camera,
  music: Music,
  guitar: Guitar,
  piano: Piano,
  mic: Mic,
  clapperboard: Clapperboard,
  scissors: Scissors,
  hammer: Hammer,
  drama: Drama,
  dices: Dices,
  "gamepad-2": Gamepad2,
  users: Users,
  "user-round": UserRound,
  "heart-handshake": HeartHandshake,
  "hand-heart": HandHeart,
  handshake: Handshake,
  "message-circle": MessageCircle,
  phone: Phone,
  mail: Mail,
  gift: Gift,
  cake: Cake,
  baby: Baby,
  "paw-print": PawPrint,
  wallet: Wallet,
  "piggy-bank": PiggyBank,
  coins: Coins,
  receipt: Receipt,
  tag: Tag,
  "chart-column": ChartColumn,
  house: House,
  "key-round": KeyRound,
  "door-open": DoorOpen,
  sofa: Sofa,
  bath: Bath,
  "shower-head": ShowerHead,
  shirt: Shirt,
  "washing-machine": WashingMachine,
  "spray-can": SprayCan,
  "trash-2": Trash2,
  recycle: Recycle,
  package: Package,
  wrench: Wrench,
  plug: Plug,
  "shield-check": ShieldCheck,
  car: Car,
  bus: Bus,
  smartphone: Smartphone,
  "bell-off": BellOff,
  "monitor-off": MonitorOff,
  tv: Tv,
  image: ImageIcon,
  lock: Lock,
  sprout: Sprout,
  "flower-2": Flower2,
  "tree-deciduous": TreeDeciduous,
  trees: Trees,
  bird: Bird,
  tent: Tent,
  compass: Compass,
  map: MapIcon,
  "map-pin": MapPin,
  droplets: Droplets,
  umbrella: Umbrella,
};
