export const MAX_ZOOM = 6;
export const UNZOOMED = { scale: 1, x: 0, y: 0 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Drags a view within its frame, never so far that an edge comes inside. */
export const panned = ({ scale, x, y }, frame, dx, dy) => {
  const slackX = (frame.width * (scale - 1)) / 2;
  const slackY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(x + dx, -slackX, slackX),
    y: clamp(y + dy, -slackY, slackY),
  };
};

/** Zooms by `factor`, keeping still the frame's point `focus` (or its middle). */
export const zoomed = (view, frame, factor, focus) => {
  const scale = clamp(view.scale * factor, 1, MAX_ZOOM);
  const growth = scale / view.scale - 1;
  const focusX = focus ? focus.x - frame.width / 2 : 0;
  const focusY = focus ? focus.y - frame.height / 2 : 0;
  return panned(
    { ...view, scale },
    frame,
    (view.x - focusX) * growth,
    (view.y - focusY) * growth,
  );
};
