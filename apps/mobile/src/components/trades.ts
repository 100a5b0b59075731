import { getTradeLabel, type Trade } from "@doorstep/domain/catalog";
import BrickWall from "lucide-react-native/icons/brick-wall";
import Droplets from "lucide-react-native/icons/droplets";
import Hammer from "lucide-react-native/icons/hammer";
import HardHat from "lucide-react-native/icons/hard-hat";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import PaintRoller from "lucide-react-native/icons/paint-roller";
import Sparkles from "lucide-react-native/icons/sparkles";
import ThermometerSnowflake from "lucide-react-native/icons/thermometer-snowflake";
import Trees from "lucide-react-native/icons/trees";
import WashingMachine from "lucide-react-native/icons/washing-machine";
import Zap from "lucide-react-native/icons/zap";
import type { Option } from "../ui/chips";
import type { Glyph } from "../ui/icon";

export const TRADE_ICONS: Record<Trade, Glyph> = {
  plumbing: Droplets,
  electrical: Zap,
  landscaping: Trees,
  general_contracting: HardHat,
  heating_and_cooling: ThermometerSnowflake,
  painting: PaintRoller,
  carpentry: Hammer,
  roofing: House,
  flooring: Layers,
  appliance_repair: WashingMachine,
  cleaning: Sparkles,
  masonry: BrickWall,
};

export function buildTradeOption(trade: Trade): Option<Trade> {
  return {
    value: trade,
    label: getTradeLabel(trade),
    icon: TRADE_ICONS[trade],
  };
}

export function formatTrades(trades: readonly Trade[]): string {
  return trades.map(getTradeLabel).join(", ");
}
