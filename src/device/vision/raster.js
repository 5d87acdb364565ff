// A raster is `{ data, width, height }`: four bytes a pixel for a picture, one number a pixel for a map.

const clamp = (value, max) => (value < 0 ? 0 : value > max ? max : value);

/** One channel's value between pixels, where (0, 0) is the middle of the first pixel. */
export const valueAt = ({ data, width, height }, x, y, channels = 1, channel = 0) => {
  const across = clamp(x, width - 1);
  const down = clamp(y, height - 1);
  const left = across | 0;
  const top = down | 0;
  const first = (top * width + left) * channels + channel;
  const right = left + 1 < width ? channels : 0;
  const below = top + 1 < height ? first + width * channels : first;
  const upper = data[first] + (data[first + right] - data[first]) * (across - left);
  const lower = data[below] + (data[below + right] - data[below]) * (across - left);
  return upper + (lower - upper) * (down - top);
};

/** A model's input: one plane for each of `planes`, `{ channel, mean, deviation }`, read where `locate(x, y)` says. */
export const toTensor = (picture, { width, height, planes, locate }) => {
  const area = width * height;
  const data = new Float32Array(planes.length * area);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = locate ? locate(x, y) : { x, y };
      for (let plane = 0; plane < planes.length; plane++) {
        const { channel, mean, deviation } = planes[plane];
        data[plane * area + y * width + x] = (valueAt(picture, point.x, point.y, 4, channel) / 255 - mean) / deviation;
      }
    }
  }
  return { data, dims: [1, planes.length, height, width] };
};

/** Scales a picture. Shrinking averages the pixels that fall together, so thin strokes survive. */
export const resize = (picture, width, height) => {
  const scaleX = picture.width / width;
  const scaleY = picture.height / height;
  const steps = Math.max(1, Math.round(Math.max(scaleX, scaleY)));
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        for (let row = 0.5; row < steps; row++) {
          for (let column = 0.5; column < steps; column++) {
            sum += valueAt(picture, (x + column / steps) * scaleX - 0.5, (y + row / steps) * scaleY - 0.5, 4, channel);
          }
        }
        data[(y * width + x) * 4 + channel] = sum / (steps * steps);
      }
    }
  }
  return { data, width, height };
};

/** A quarter turn clockwise, of a picture or a map. */
export const turn = ({ data, width, height }) => {
  const channels = data.length / (width * height);
  const turned = new data.constructor(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = (y * width + x) * channels;
      const to = (x * height + height - 1 - y) * channels;
      for (let channel = 0; channel < channels; channel++) turned[to + channel] = data[from + channel];
    }
  }
  return { data: turned, width: height, height: width };
};
