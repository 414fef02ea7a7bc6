import { mixColors } from '../../theme/color';
import { MAP_PALETTE, PALETTE, type ColorScheme } from '../../theme/palette';

export type StyleColors = ReturnType<typeof getStyleColors>;

/** Derives every tint of the base map from the theme's tokens. */
export function getStyleColors(colorScheme: ColorScheme) {
  const colors = PALETTE[colorScheme];
  const mapColors = MAP_PALETTE[colorScheme];
  const { land, greenSpace, water, building, roadCasing, minorRoad, majorRoad } = mapColors;
  const isLight = colorScheme === 'light';
  // The dark theme's text colours are far from its land colour, so less of them makes the same tint.
  const tintScale = isLight ? 1 : 0.35;
  const secondaryText = colors['foreground-secondary'];

  return {
    ...mapColors,
    mask: isLight ? colors.background : mixColors(colors.background, colors.scrim, 0.3),
    farmland: mixColors(land, greenSpace, 0.22),
    grass: mixColors(land, greenSpace, 0.62),
    wood: mixColors(greenSpace, colors.success, isLight ? 0.09 : 0.05),
    pitch: mixColors(greenSpace, colors.success, 0.07),
    sand: mixColors(land, majorRoad, isLight ? 0.6 : 0.3),
    residential: mixColors(land, building, isLight ? 0.3 : 0.15),
    commercial: mixColors(land, colors.accent, 0.04 * tintScale),
    industrial: mixColors(land, secondaryText, 0.05 * tintScale),
    hospital: mixColors(land, colors.error, 0.055 * tintScale),
    education: mixColors(land, majorRoad, isLight ? 0.32 : 0.07),
    paved: mixColors(land, minorRoad, isLight ? 0.5 : 0.16),
    pier: isLight ? land : minorRoad,
    buildingOutline: mixColors(building, secondaryText, 0.13),
    waterLine: mixColors(water, colors.info, isLight ? 0.04 : 0.1),
    ferry: mixColors(water, colors.info, 0.35),

    motorway: mixColors(majorRoad, colors.accent, 0.14),
    motorwayCasing: isLight ? mixColors(majorRoad, colors.accent, 0.36) : roadCasing,
    primaryCasing: isLight ? mixColors(majorRoad, colors.warning, 0.22) : roadCasing,
    secondaryRoad: mixColors(minorRoad, majorRoad, 0.5),
    bridgeCasing: mixColors(roadCasing, secondaryText, 0.3),
    distantRailway: mixColors(mapColors.railway, land, 0.35),
    path: mixColors(land, secondaryText, 0.4),
    cycleway: mixColors(land, colors.success, 0.55),
    boundary: mixColors(land, colors.accent, 0.45),

    placeText: colors.foreground,
    districtText: secondaryText,
    streetText: secondaryText,
    roadNumberText: colors.warning,
    parkText: mixColors(colors.success, secondaryText, 0.25),
    waterText: colors.info,
    hospitalText: mixColors(colors.error, secondaryText, 0.3),
    landmarkText: mixColors(colors.warning, secondaryText, 0.55),
  };
}
