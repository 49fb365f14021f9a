import sharp from 'sharp';

export interface DrawnFile {
  readonly name: string;
  readonly mimeType: string;
  readonly buffer: Buffer;
}

const [WIDTH, MARGIN, LINE] = [760, 60, 52];

/** A tab parts a line's left side from its right. The first line is the shop's name. */
export async function drawReceipt(name: string, lines: readonly string[]): Promise<DrawnFile> {
  const printed = lines.map((line, row) => {
    const [left, right = ''] = line.split('\t');
    const y = MARGIN + (row + 1) * LINE;
    if (row === 0)
      return `<text x="${WIDTH / 2}" y="${y}" text-anchor="middle" font-size="48" font-weight="bold">${left}</text>`;
    return `<text x="${MARGIN}" y="${y}">${left}</text><text x="${WIDTH - MARGIN}" y="${y}" text-anchor="end">${right}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${(lines.length + 1) * LINE + 2 * MARGIN}">
    <rect width="100%" height="100%" fill="#f6f3ea"/>
    <g font-family="Liberation Sans, Arial, sans-serif" font-size="32" fill="#22222a">${printed.join('')}</g></svg>`;
  return { name, mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

function officeShop(date: string, item: string, [total, net, vat]: readonly string[]): Promise<DrawnFile> {
  return drawReceipt(`kvitto-${date}.jpg`, [
    'Kontorsbolaget',
    'Storgatan 12, 411 38 Göteborg',
    `Kvitto\t${date} 14:05`,
    '',
    `${item}\t${total}`,
    '',
    `Totalt SEK\t${total}`,
    `Netto\t${net}`,
    `Moms 25%\t${vat}`,
    `Kort\t${total}`,
  ]);
}

/** What the journeys photograph. */
export const RECEIPTS = {
  first: () => officeShop('2026-03-04', 'Diverse', ['125,00', '100,00', '25,00']),
  second: () => officeShop('2026-03-11', 'Diverse', ['250,00', '200,00', '50,00']),
  third: () => officeShop('2026-03-18', 'Diverse', ['500,00', '400,00', '100,00']),
  inEuro: (date: string) =>
    drawReceipt(`hotel-${date}.jpg`, [
      'Hotel Lindenhof',
      'Lindenstrasse 4, 10969 Berlin',
      `Receipt\t${date}`,
      '',
      'Room, 1 night\t50,00',
      '',
      'Total EUR\t50,00',
      'Card EUR\t50,00',
    ]),
};
