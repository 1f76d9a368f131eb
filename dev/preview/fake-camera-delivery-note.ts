import {
  createVerticalGradient,
  drawBarcode,
  fillPath,
  fillRectangle,
} from './fake-camera-drawing';
import {
  createCanvasContext,
  type CanvasContext,
} from './fake-image-processor';

const PAGE_SIZE = { width: 840, height: 1188 };
const INK_COLOR = '#1d2733';

/** The page lies turned on the desk, and its top edge is further from the camera. */
const PAGE_ROTATION = 0.09;
const PAGE_SCALE = 0.72;
const PAGE_TILT = 0.17;

const ADDRESS_COLUMNS = [
  [
    'From',
    'Harwood Components',
    'Unit 7, Hunter Boulevard',
    'Lutterworth LE17 4XN',
  ],
  [
    'Deliver to',
    'Northgate Motors',
    'Unit 4, Mosley Road',
    'Manchester M17 1EH',
  ],
];

const TABLE_ROWS = [
  ['Part', 'Description', 'Qty'],
  ['BA-2210', 'Front brake assembly', '12'],
  ['BA-2214', 'Rear brake assembly', '12'],
  ['BD-0931', 'Vented disc, 300 mm', '24'],
  ['FK-0077', 'Fitting kit', '6'],
];
const TABLE_COLUMN_OFFSETS = [70, 240, 710];

export function drawDeliveryNote(context: CanvasContext): void {
  drawDesk(context);
  context.translate(450, 570);
  context.rotate(PAGE_ROTATION);
  context.shadowColor = '#0009';
  context.shadowBlur = 30;
  context.shadowOffsetY = 10;
  const page = tiltPage(renderPage());
  context.scale(PAGE_SCALE, PAGE_SCALE);
  context.drawImage(page, -page.width / 2, -page.height / 2);
}

export function drawDesk(context: CanvasContext): void {
  const woodFill = createVerticalGradient(
    context,
    [0, 1200],
    ['#54392a', '#7a563b'],
  );
  fillRectangle(context, woodFill, [0, 0, 900, 1200]);
  for (let y = -40; y < 1240; y += 9) {
    const bend = 26 * Math.sin(y / 130);
    const thickness = 2 + 2 * Math.sin(y * y);
    fillPath(
      context,
      '#2c1a0e24',
      `M0 ${y}q450 ${bend} 900 -30v${thickness}q-450 ${bend + 30} -900 30Z`,
    );
  }
}

/** Projects `page` one row at a time, because a canvas has no perspective transform. */
function tiltPage(page: OffscreenCanvas): OffscreenCanvas {
  const size = { width: 1000, height: 1400 };
  const context = createCanvasContext(size);
  for (let row = 0; row < size.height; row++) {
    const offsetY = row - size.height / 2;
    const scale = 1 + (PAGE_TILT * offsetY) / page.height;
    const sourceY = page.height / 2 + offsetY / scale;
    const width = page.width * scale;
    context.drawImage(
      page,
      0,
      sourceY,
      page.width,
      1,
      (size.width - width) / 2,
      row,
      width,
      1,
    );
  }
  return context.canvas;
}

function renderPage(): OffscreenCanvas {
  const context = createCanvasContext(PAGE_SIZE);

  function drawText(text: string, x: number, y: number, isBold = false): void {
    context.fillStyle = INK_COLOR;
    context.font = `24px ${isBold ? 'Inter-Bold' : 'Inter-Regular'}, sans-serif`;
    context.fillText(text, x, y);
  }

  fillRectangle(context, '#f6f3ea', [0, 0, PAGE_SIZE.width, PAGE_SIZE.height]);
  fillRectangle(context, INK_COLOR, [70, 196, 700, 12]);
  context.font = '54px Inter-Bold, sans-serif';
  context.fillText('Delivery note', 70, 124);
  drawText('No. 20417 · Order PO-77310', 70, 166);
  drawBarcode(context, [580, 84, 190, 80]);

  ADDRESS_COLUMNS.forEach((lines, columnIndex) =>
    lines.forEach((line, lineIndex) =>
      drawText(
        line,
        70 + 370 * columnIndex,
        274 + 36 * lineIndex,
        lineIndex === 0,
      ),
    ),
  );
  TABLE_ROWS.forEach((cells, rowIndex) => {
    const y = 500 + 62 * rowIndex;
    cells.forEach((cell, columnIndex) =>
      drawText(cell, TABLE_COLUMN_OFFSETS[columnIndex], y, rowIndex === 0),
    );
    fillRectangle(context, '#b4b6b4', [70, y + 22, 700, 2]);
  });
  drawText('2 pallets, 340 kg', 70, 824, true);
  drawText('Received in good condition', 70, 1092);
  fillRectangle(context, INK_COLOR, [70, 1054, 400, 2]);
  context.strokeStyle = '#23409a';
  context.lineWidth = 4;
  context.stroke(
    new Path2D(
      'M160 960c-70 -10 -60 34 -20 42s0 50 -46 30m84 -4c20 -44 26 16 44 -12s20 20 44 -6m24 28l16 -82c60 0 30 46 -8 44c30 50 50 30 66 8s16 26 76 -14',
    ),
  );
  return context.canvas;
}
