const INK = '#27304a';
const SLATE = '#566180';
const OAK = '#c99a5b';
const WALNUT = '#8a5a3b';
const SEA = '#3f7f96';
const SAND = '#d8b98c';
const MOSS = '#6f8f6a';

/** A rounded rectangle on a 96 by 96 canvas. */
type Shape = [x: number, y: number, width: number, height: number, radius: number, color: string];

interface SampleProduct {
  id: string;
  name: string;
  price: string;
  page: string;
  /** The folded words that make the chatbot offer this product. */
  keywords: RegExp;
  shapes: Shape[];
}

// prettier-ignore
export const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    id: 'poyraz', name: 'Poyraz task chair', price: '8900.00', page: '/chairs/poyraz',
    keywords: /\b(poyraz|chair|sandalye|chaise)/,
    shapes: [
      [45, 44, 6, 32, 1, INK], [31, 12, 34, 35, 10, SLATE], [37, 22, 22, 2, 1, '#7d89ab'], [37, 29, 22, 2, 1, '#7d89ab'],
      [37, 36, 22, 2, 1, '#7d89ab'], [19, 41, 11, 3, 1.5, INK], [66, 41, 11, 3, 1.5, INK], [23, 42, 3, 14, 1, INK],
      [70, 42, 3, 14, 1, INK], [24, 52, 48, 10, 5, SLATE], [27, 74, 42, 4, 2, INK], [25, 78, 7, 7, 4, INK],
      [44.5, 78, 7, 7, 4, INK], [64, 78, 7, 7, 4, INK],
    ],
  },
  {
    id: 'meltem', name: 'Meltem standing desk', price: '18400.00', page: '/desks/meltem',
    keywords: /\b(meltem|desk|masa|bureau)/,
    shapes: [
      [46, 32, 4, 8, 0, SLATE], [33, 15, 30, 19, 2, INK], [21, 44, 4, 18, 0, SLATE], [71, 44, 4, 18, 0, SLATE],
      [20, 58, 6, 21, 1, INK], [70, 58, 6, 21, 1, INK], [13, 77, 20, 4, 2, INK], [63, 77, 20, 4, 2, INK],
      [10, 40, 76, 6, 2, OAK],
    ],
  },
  {
    id: 'boardroom', name: 'Karayel boardroom table', price: '46500.00', page: '/tables/boardroom',
    keywords: /\b(karayel|table|meeting|toplanti|reunion)/,
    shapes: [
      [18, 26, 16, 22, 5, SLATE], [40, 26, 16, 22, 5, SLATE], [62, 26, 16, 22, 5, SLATE], [20, 50, 9, 24, 1, INK],
      [67, 50, 9, 24, 1, INK], [28, 55, 40, 3, 0, INK], [7, 45, 82, 7, 3.5, WALNUT],
    ],
  },
  {
    id: 'imbat', name: 'İmbat lounge sofa', price: '27900.00', page: '/sofas/imbat',
    keywords: /\b(imbat|sofa|koltuk|kanepe|canape)/,
    shapes: [
      [18, 66, 4, 9, 1, WALNUT], [74, 66, 4, 9, 1, WALNUT], [17, 27, 30, 27, 7, SEA], [49, 27, 30, 27, 7, SEA],
      [14, 52, 68, 16, 4, '#5a9db3'], [8, 43, 11, 25, 5, '#2f6478'], [77, 43, 11, 25, 5, '#2f6478'],
      [23, 39, 14, 14, 3, SAND],
    ],
  },
  {
    id: 'yildiz', name: 'Yıldız storage cabinet', price: '12750.00', page: '/storage/yildiz',
    keywords: /\b(yildiz|storage|cabinet|dolap|armoire)/,
    shapes: [
      [27, 76, 4, 8, 1, INK], [65, 76, 4, 8, 1, INK], [22, 13, 52, 65, 3, WALNUT], [25, 16, 46, 19, 1, INK],
      [29, 21, 4, 14, 1, SEA], [34, 24, 4, 11, 1, SAND], [39, 20, 4, 15, 1, MOSS], [25, 38, 22, 37, 1, OAK],
      [49, 38, 22, 37, 1, OAK], [42, 51, 2, 10, 1, INK], [52, 51, 2, 10, 1, INK],
    ],
  },
  {
    id: 'sakin', name: 'Sakin acoustic panel', price: '2350.50', page: '/acoustics/sakin',
    keywords: /\b(sakin|panel|acousti|akustik|panneau)/,
    shapes: [[13, 28, 21, 50, 10.5, MOSS], [37.5, 16, 21, 62, 10.5, SAND], [62, 36, 21, 42, 10.5, SEA]],
  },
];

export function getPicturePath(product: SampleProduct): string {
  return `/website/pictures/${product.id}.svg`;
}

export function drawPicture({ shapes }: SampleProduct): string {
  const rectangles = shapes.map(
    ([x, y, width, height, radius, color]) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" width="384" height="384">
    <rect width="96" height="96" fill="#dfe5f2"/>${rectangles.join('')}</svg>`;
}
