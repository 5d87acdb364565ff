// Places are points in space, filed in a grid of cubes. Unlike a grid of degrees it has no seam at the date line and
// does not pinch at the poles.
const EARTH_RADIUS_KM = 6371;

export const NEARBY_KM = 75;

const REACH = NEARBY_KM / EARTH_RADIUS_KM;
// A cube is twice the reach wide, so everything within reach of a point lies in two cubes along each axis.
const CUBE = 2 * REACH;
const CUBES_PER_AXIS = Math.ceil(2 / CUBE) + 3;

const radians = (degrees) => (degrees * Math.PI) / 180;
const cubeAt = (coordinate) => Math.floor((coordinate + 1) / CUBE) + 1;
const cellAt = (i, j, k) => (i * CUBES_PER_AXIS + j) * CUBES_PER_AXIS + k;

export const pointAt = ({ lat, lon }) => ({
  x: Math.cos(radians(lat)) * Math.cos(radians(lon)),
  y: Math.cos(radians(lat)) * Math.sin(radians(lon)),
  z: Math.sin(radians(lat)),
});

export const cellOf = ({ x, y, z }) => cellAt(cubeAt(x), cubeAt(y), cubeAt(z));

/** The eight cells that hold every place within NEARBY_KM. */
export const cellsAround = ({ x, y, z }) => {
  const [is, js, ks] = [x, y, z].map((coordinate) => cubeAt(coordinate - REACH)).map((first) => [first, first + 1]);
  return is.flatMap((i) => js.flatMap((j) => ks.map((k) => cellAt(i, j, k))));
};

/** The distance over the ground between two points with this dot product. */
export const kilometresFor = (closeness) => Math.acos(Math.min(1, closeness)) * EARTH_RADIUS_KM;
