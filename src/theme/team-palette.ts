import Color from 'color';
import { colors } from './tokens';

const MIN_TEXT_CONTRAST = 4.6;
const MIN_GRAPHIC_CONTRAST = 3;
// Colours close to the text threshold are darkened, since white reads better than black on them.
const MIN_CONTRAST_FOR_WHITE_TEXT = 3.4;
const WHITE = Color('#ffffff');
const BLACK = Color('#000000');

interface TeamPalette {
  fill: string;
  textOnFill: string;
  /** The team colour, lightened until it is visible on the app's surfaces. */
  accent: string;
}

export const TEAM_COLOURS = {
  red: '#e63946',
  wine: '#8d1b3d',
  orange: '#fb8500',
  yellow: '#f4b400',
  lime: '#70b62c',
  green: '#0b7a3e',
  sky: '#00b4d8',
  blue: '#3a86ff',
  navy: '#1d3580',
  purple: '#9b5de5',
  black: '#000000',
  white: '#ffffff',
} as const;

const paletteCache = new Map<string, TeamPalette>();

function mixUntilContrast(
  colour: typeof WHITE,
  target: typeof WHITE,
  reference: typeof WHITE,
  minContrast: number,
): string {
  let mixed = colour;
  while (mixed.contrast(reference) < minContrast) mixed = mixed.mix(target, 0.05);
  return mixed.hex();
}

function computeTeamPalette(teamColour: string): TeamPalette {
  const colour = Color(teamColour);
  const accent = mixUntilContrast(colour, WHITE, Color(colors.surfaceRaised), MIN_GRAPHIC_CONTRAST);
  if (colour.contrast(WHITE) < MIN_CONTRAST_FOR_WHITE_TEXT)
    return { fill: teamColour, textOnFill: BLACK.hex(), accent };
  return {
    fill: mixUntilContrast(colour, BLACK, WHITE, MIN_TEXT_CONTRAST),
    textOnFill: WHITE.hex(),
    accent,
  };
}

export function getTeamPalette(teamColour: string): TeamPalette {
  const palette = paletteCache.get(teamColour) ?? computeTeamPalette(teamColour);
  paletteCache.set(teamColour, palette);
  return palette;
}
