import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";

import type { ColorName, Tone } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tone's text colour in place of `color`. */
  tone?: Tone;
}

/** A decorative icon. The control that contains it supplies the accessible name. */
export function Icon({ name, size = 20, color = "primary", tone }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? theme.tones[tone].text : theme.colors[color]}
    />
  );
}
