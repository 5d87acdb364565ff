/** The connected parts of a map whose values pass `test`, each as its pixel indexes and inclusive bounds. */
export const findRegions = ({ data, width, height }, test) => {
  const seen = new Uint8Array(data.length);
  const regions = [];
  let pixels;
  const visit = (index) => {
    if (seen[index] || !test(data[index])) return;
    seen[index] = 1;
    pixels.push(index);
  };

  for (let start = 0; start < data.length; start++) {
    if (seen[start] || !test(data[start])) continue;
    pixels = [];
    const region = { pixels, left: width, right: 0, top: height, bottom: 0 };
    visit(start);
    for (const index of pixels) {
      const x = index % width;
      const y = (index - x) / width;
      region.left = Math.min(region.left, x);
      region.right = Math.max(region.right, x);
      region.top = Math.min(region.top, y);
      region.bottom = Math.max(region.bottom, y);
      if (x > 0) visit(index - 1);
      if (x < width - 1) visit(index + 1);
      if (y > 0) visit(index - width);
      if (y < height - 1) visit(index + width);
    }
    regions.push(region);
  }
  return regions;
};
