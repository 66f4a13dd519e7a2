// The diagrams hold no words: their captions are translated, and the server needs no fonts to draw them.
const INK = '#263238';
const STEEL = '#B0BEC5';
const PALE = '#ECEFF1';
const GREEN = '#2E7D32';
const RED = '#C62828';
const ORANGE = '#F57C00';
const BLUE = '#1565C0';
const YELLOW = '#FBC02D';

const picture = (...shapes: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750" viewBox="0 0 400 300" stroke-linecap="round" stroke-linejoin="round"><rect width="400" height="300" fill="#fff"/>${shapes.join('')}</svg>`;
const line = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const ring = (x: number, y: number, radius: number, color: string, width = 4) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
const moved = (transform: string, ...shapes: string[]) =>
  `<g transform="${transform}">${shapes.join('')}</g>`;
const gap = (x: number, y: number, width: number, height: number) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="${RED}" stroke-width="4" stroke-dasharray="7 9"/>`;

/** A tyre in cross-section, with a gauge standing in a main groove. */
function tread(depth: number, color: string): string {
  const floor = 195;
  const top = floor - depth;
  const ribs = [40, 126, 212, 298].map((x) => box(x, top, 62, depth + 12, INK, 4));
  return picture(
    shape(`M40 ${floor}H360V225Q360 268 318 268H82Q40 268 40 225Z`, INK),
    line('M70 232H330M84 246H316', STEEL, 2),
    ...ribs,
    box(160, top - 9, 80, 9, BLUE, 2),
    box(186, top - 85, 28, 80, BLUE, 5),
    line([20, 34, 48, 62].map((up) => `M193 ${top - up}h14`).join(''), '#fff', 2),
    box(196, top, 8, depth, color),
    line(`M372 ${top}h16M380 ${top}V${floor}M372 ${floor}h16`, color, 4),
    depth < 20 ? ring(200, floor - 4, 28, RED) : '',
  );
}

function gauge(needleDegrees: number): string {
  const arc = (from: number, to: number, color: string) => {
    const at = (degrees: number) =>
      `${200 + 82 * Math.sin((degrees * Math.PI) / 180)} ${150 - 82 * Math.cos((degrees * Math.PI) / 180)}`;
    return `<path d="M${at(from)}A82 82 0 0 1 ${at(to)}" fill="none" stroke="${color}" stroke-width="30" stroke-linecap="butt"/>`;
  };
  return picture(
    box(178, 255, 44, 45, STEEL),
    disc(200, 150, 122, STEEL),
    disc(200, 150, 110, '#fff'),
    arc(-115, -26, RED),
    arc(-24, 24, GREEN),
    arc(26, 115, RED),
    moved(
      `rotate(${needleDegrees} 200 150)`,
      `<path d="M200 60L209 168H191Z" fill="${INK}" stroke="#fff" stroke-width="2"/>`,
    ),
    disc(200, 150, 14, INK),
  );
}

function earthing(connected: boolean): string {
  const clamp = shape('M0 0L-26 -12L-22 0L-26 12Z', YELLOW) + line('M0 0L-26 -12M0 0L-26 12', INK, 4);
  return picture(
    line('M10 245H390', STEEL, 4),
    box(150, 75, 290, 105, STEEL, 46),
    box(235, 63, 46, 14, INK, 3),
    box(165, 182, 240, 14, INK),
    ...[265, 335].map((x) => disc(x, 214, 30, INK) + disc(x, 214, 13, PALE)),
    disc(172, 189, 8, YELLOW),
    box(46, 130, 8, 115, INK),
    box(26, 80, 48, 60, INK, 6),
    disc(50, 105, 13, connected ? '#66BB6A' : '#EF5350'),
    line('M50 245V262M30 262H70M37 272H63M44 282H56', INK, 4),
    connected
      ? line('M70 130C85 225 115 200 148 189', GREEN, 6) +
          moved('translate(170 189)', clamp) +
          ring(166, 189, 30, GREEN)
      : line('M70 130C75 215 80 232 104 232', RED, 6) +
          moved('translate(126 231)', clamp) +
          ring(172, 189, 24, RED),
  );
}

const DIGITS = {
  0: 'M6 0Q12 0 12 10T6 20T0 10T6 0',
  1: 'M2 4L7 0V20',
  2: 'M0 4Q3 -1 8 0T11 8L0 20H12',
  3: 'M0 0H11L5 8Q12 8 12 14T0 18',
};

/** The rear of a petrol tanker: hazard 33, UN 1203, class 3. */
function placards(complete: boolean): string {
  const digits = (x: number, y: number, ...values: (keyof typeof DIGITS)[]) =>
    values
      .map((value, index) => moved(`translate(${x + index * 19} ${y})`, line(DIGITS[value], '#000', 3)))
      .join('');
  const diamond = moved(
    'rotate(45 135 125)',
    box(98, 88, 74, 74, RED, 3),
    line('M104 94h62v62h-62z', '#fff', 2),
  );
  const flame = shape(
    'M135 88Q152 106 147 118Q143 127 135 127T123 118Q120 110 128 101Q129 110 133 110Q137 102 135 88',
    '#fff',
  );
  const plate = box(215, 88, 100, 74, ORANGE) + line('M215 88h100v74h-100zM215 125h100', '#000', 3);
  return picture(
    box(70, 232, 62, 56, INK, 8),
    box(268, 232, 62, 56, INK, 8),
    box(45, 20, 310, 205, PALE, 90),
    box(55, 222, 290, 22, STEEL, 4),
    box(66, 227, 30, 12, RED, 3),
    box(304, 227, 30, 12, RED, 3),
    complete
      ? diamond + flame + moved('translate(130 143) scale(.8)', line(DIGITS[3], '#fff', 3))
      : moved('rotate(45 135 125)', gap(98, 88, 74, 74)),
    plate,
    digits(250, 96, 3, 3),
    digits(230, 133, 1, 2, 0, 3),
    complete ? '' : shape('M262 165Q250 140 272 132T300 108T320 112V165Z', '#6D4C41'),
  );
}

function wheelNuts(loose: boolean): string {
  const nuts = Array.from({ length: 10 }, (_, index) => {
    const turned = loose && index === 1;
    const pointing = turned ? 0 : index % 2 === 0 ? 108 : -108;
    const pointer = moved(
      `rotate(${pointing} 200 74)`,
      shape('M200 52L210 72H190Z', turned ? RED : YELLOW),
      disc(200, 74, 11, turned ? RED : YELLOW),
    );
    return moved(
      `rotate(${index * 36} 200 150)`,
      pointer,
      disc(200, 74, 6, INK),
      turned ? ring(200, 68, 26, RED) : '',
    );
  });
  return picture(
    disc(200, 150, 142, INK),
    disc(200, 150, 112, STEEL),
    disc(200, 150, 102, PALE),
    disc(200, 150, 42, STEEL),
    ...nuts,
  );
}

function sidewall(damaged: boolean): string {
  return picture(
    disc(200, 300, 262, INK),
    ring(200, 300, 238, '#455A64', 3),
    disc(200, 300, 130, STEEL),
    disc(200, 300, 116, PALE),
    disc(200, 300, 46, STEEL),
    damaged
      ? shape('M78 148Q108 104 160 100Q132 140 78 148Z', '#D7CCC8') +
          line('M96 130l8 11M110 118l10 17M125 110l9 16M141 105l5 10', '#5D4037', 2) +
          ring(119, 124, 56, '#EF5350') +
          disc(290, 138, 32, '#546E7A') +
          line('M270 132Q276 116 294 116', STEEL, 4) +
          ring(290, 138, 48, '#EF5350')
      : '',
  );
}

export const DIAGRAMS = {
  'tread-deep': tread(62, GREEN),
  'tread-worn': tread(7, RED),
  'gauge-charged': gauge(0),
  'gauge-empty': gauge(-98),
  'earth-connected': earthing(true),
  'earth-loose': earthing(false),
  'placards-complete': placards(true),
  'placards-missing': placards(false),
  'nuts-tight': wheelNuts(false),
  'nuts-loose': wheelNuts(true),
  'sidewall-sound': sidewall(false),
  'sidewall-damaged': sidewall(true),
};

export type DiagramName = keyof typeof DIAGRAMS;
