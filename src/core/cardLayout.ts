const HEADING_HEIGHT = 62;
const CONTROLS_HEIGHT = 154;
/** Between an end of the card and whatever lies over it, so that the end stays visible. */
const CARD_END_CLEARANCE = 24;

export interface CardLayout {
  centerY: number;
  /** From the top of the area; null when the heading has room above the card. */
  overlaidHeadingMargin: number | null;
  /** From the bottom of the area; null when the controls have room below the card. */
  overlaidControlsMargin: number | null;
}

/** Lays out the calibration screen in dp. Short of room, the heading moves onto the card first, then the controls. */
export function layOutCard(
  areaHeight: number,
  cardHeight: number,
  fontScale: number,
): CardLayout {
  const spareHeight = areaHeight - cardHeight;
  const controlsHeight = CONTROLS_HEIGHT * fontScale;
  const headingHeight = HEADING_HEIGHT * fontScale;
  const hasRoomForControls = spareHeight >= controlsHeight;
  const hasRoomForHeading = spareHeight >= controlsHeight + headingHeight;
  const top = hasRoomForHeading ? headingHeight : 0;
  const bottom = hasRoomForControls ? areaHeight - controlsHeight : areaHeight;
  const margin =
    Math.max(0, (bottom - top - cardHeight) / 2) + CARD_END_CLEARANCE;
  return {
    centerY: (top + bottom) / 2,
    overlaidHeadingMargin: hasRoomForHeading ? null : margin,
    overlaidControlsMargin: hasRoomForControls ? null : margin,
  };
}
