function parseColor(color: string): number[] {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  return [red, green, blue, alpha / 255];
}

function compositeLayers(layers: string[]): number[] {
  return layers
    .map(parseColor)
    .reduce((below, above) => [0, 1, 2].map((index) => above[index] * above[3] + below[index] * (1 - above[3])));
}

function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast of `textColor` over `backgroundLayers`, listed from the bottom up. */
export function getContrastRatio(textColor: string, backgroundLayers: string[]): number {
  const luminances = [getLuminance(parseColor(textColor)), getLuminance(compositeLayers(backgroundLayers))];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
