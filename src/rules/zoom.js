// A view is `{ scale, x, y }`: how much a picture is enlarged, and how far its centre is from the frame's.

export const MAX_ZOOM = 4;
export const TAP_ZOOM = 2.5;
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

const clamp = (value, least, most) => {
  "worklet";
  return Math.min(most, Math.max(least, value));
};

/** Moves a view so that no edge of the picture comes away from the frame. */
export const keepInFrame = ({ scale, x, y }, picture, frame) => {
  "worklet";
  const slackX = Math.max(0, (picture.width * scale - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
};

/** Zooms so that what lies under `focus`, a point of the frame, stays there. */
export const zoomAt = (view, wantedScale, focus, picture, frame) => {
  "worklet";
  const scale = clamp(wantedScale, 1, MAX_ZOOM);
  const growth = scale / view.scale;
  const fromCentre = { x: focus.x - frame.width / 2, y: focus.y - frame.height / 2 };
  const x = fromCentre.x - (fromCentre.x - view.x) * growth;
  const y = fromCentre.y - (fromCentre.y - view.y) * growth;
  return keepInFrame({ scale, x, y }, picture, frame);
};

// A flick counts as the distance that it would cover in this many seconds.
const FLICK_SECONDS = 0.15;

/** What a drag on an unzoomed picture asks for: "next", "previous", "close" or null. */
export const readSwipe = ({ translationX, translationY, velocityX, velocityY }, frame) => {
  "worklet";
  const across = translationX + velocityX * FLICK_SECONDS;
  const down = translationY + velocityY * FLICK_SECONDS;
  if (Math.abs(down) > Math.abs(across)) return down > frame.height / 5 ? "close" : null;
  if (Math.abs(across) < frame.width / 4) return null;
  return across < 0 ? "next" : "previous";
};
