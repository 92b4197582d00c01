const KM_PER_DEGREE = 111.195;
export const KM_PER_MILE = 1.609344;

const MARGIN = 1.25;
const SMALLEST_REACH_KM = 1.5;
// An address further off than this would shrink the store's area to a dot.
const FURTHEST_HOME_KM = 120;
const SCALE_MILES = [100, 50, 20, 10, 5, 2, 1, 0.5, 0.25];

const kmPerDegreeEast = lat => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** The region, in react-native-maps' terms, that holds these points. */
export const regionAround = points => {
  const axis = key => {
    const values = points.map(point => point[key]);
    const low = values.reduce((a, b) => Math.min(a, b));
    const high = values.reduce((a, b) => Math.max(a, b));
    return [(low + high) / 2, (high - low) * MARGIN];
  };
  const [latitude, latitudeDelta] = axis('lat');
  const [longitude, longitudeDelta] = axis('lng');
  return { latitude, longitude, latitudeDelta, longitudeDelta };
};

/** The region that holds a store's delivery area, and the home if it is near. */
export const storeRegion = ({ store, radiusKm, home }) => {
  const corners = km =>
    [-1, 1].map(side => ({
      lat: store.lat + (side * km) / KM_PER_DEGREE,
      lng: store.lng + (side * km) / kmPerDegreeEast(store.lat),
    }));
  const [low, high] = corners(FURTHEST_HOME_KM);
  const isNear =
    home &&
    ['lat', 'lng'].every(key => home[key] > low[key] && home[key] < high[key]);
  return regionAround([
    ...corners(Math.max(radiusKm ?? 0, SMALLEST_REACH_KM)),
    ...(isNear ? [home] : []),
  ]);
};

/** Fits a region into a box. Flat, which is true enough across one state. */
export const projection = (region, width, height) => {
  const eastKm = kmPerDegreeEast(region.latitude);
  const pixelsPerKm = Math.min(
    width / (region.longitudeDelta * eastKm),
    height / (region.latitudeDelta * KM_PER_DEGREE),
  );
  const place = ({ lat, lng }) => ({
    x: width / 2 + (lng - region.longitude) * eastKm * pixelsPerKm,
    y: height / 2 - (lat - region.latitude) * KM_PER_DEGREE * pixelsPerKm,
  });
  return { pixelsPerKm, place };
};

/** The rings of GeoJSON Polygon or MultiPolygon coordinates, as points. */
export const ringsOf = coordinates =>
  typeof coordinates[0]?.[0] === 'number'
    ? [coordinates.map(([lng, lat]) => ({ lat, lng }))]
    : coordinates.flatMap(ringsOf);

export const pathOf = (rings, place) =>
  rings
    .map(ring =>
      ring.map(place).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`),
    )
    .map(points => `M${points.join('L')}Z`)
    .join('');

/** The longest round distance that fits in `room` pixels. */
export const scaleBar = (pixelsPerKm, room) => {
  const lengthOf = miles => miles * KM_PER_MILE * pixelsPerKm;
  const miles =
    SCALE_MILES.find(step => lengthOf(step) <= room) ?? SCALE_MILES.at(-1);
  return { miles, length: lengthOf(miles) };
};
