// The demo's copies of papers. Each takes its lines of text, a heading first.
import sharp from 'sharp';

/** A one-page PDF. */
export function pdfOf([heading, ...lines]) {
  const text = `BT /F 24 Tf 60 760 Td 32 TL (${heading}) Tj /F 14 Tf ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let offsets = '0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    offsets += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(
    `${body}xref\n0 6\n${offsets}trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

/** A photo of a card on a table. */
export function cardPicture([heading, ...lines], band) {
  const rows = lines.map((line, index) => `<text x="290" y="${300 + index * 66}" font-size="36">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="680" font-family="sans-serif">
    <rect width="1000" height="680" fill="#8a6a4b"/>
    <rect x="50" y="56" width="900" height="568" rx="36" fill="#f7f5ec"/>
    <path d="M50 190V92a36 36 0 0 1 36-36h828a36 36 0 0 1 36 36v98z" fill="${band}"/>
    <text x="100" y="140" font-size="44" font-weight="bold" fill="#fff">${heading}</text>
    <rect x="100" y="264" width="140" height="110" rx="16" fill="#d9b44a"/>${rows.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
