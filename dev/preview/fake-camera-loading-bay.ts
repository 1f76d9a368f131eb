import {
  createVerticalGradient,
  drawBarcode,
  fillPath,
  fillRectangle,
} from './fake-camera-drawing';
import type { CanvasContext } from './fake-image-processor';

const CARDBOARD_COLORS = ['#c4955c', '#b98850', '#cda26c'];

/** Bottom row first, so that upper parcels cover the lids below them. */
const PARCELS = [
  { x: 150, y: 760, width: 290, height: 220 },
  { x: 446, y: 760, width: 244, height: 220 },
  { x: 172, y: 584, width: 214, height: 172 },
  { x: 394, y: 564, width: 276, height: 192 },
  { x: 424, y: 424, width: 196, height: 132 },
];

export function drawLoadingBay(context: CanvasContext): void {
  drawBuilding(context);
  drawFloor(context);
  drawPallet(context);
  PARCELS.forEach((parcel, index) =>
    drawParcel(
      context,
      parcel,
      CARDBOARD_COLORS[index % CARDBOARD_COLORS.length],
    ),
  );
}

function drawBuilding(context: CanvasContext): void {
  fillRectangle(context, '#a9b1b7', [0, 0, 900, 800]);
  for (let x = 0; x < 900; x += 36) {
    fillRectangle(context, '#0002', [x, 0, 9, 800]);
  }
  fillRectangle(context, '#20262d', [104, 150, 692, 650]);
  for (let y = 176; y < 790; y += 44) {
    const slatFill = createVerticalGradient(
      context,
      [y, y + 42],
      ['#41709f', '#2b5079'],
    );
    fillRectangle(context, slatFill, [130, y, 640, 42]);
  }
  fillRectangle(context, '#f0c030', [350, 50, 200, 76]);
  context.fillStyle = '#20262d';
  context.font = '52px Inter-Bold, sans-serif';
  context.fillText('BAY 3', 374, 107);
}

function drawFloor(context: CanvasContext): void {
  const concreteFill = createVerticalGradient(
    context,
    [790, 1200],
    ['#6c7073', '#9a9c9b'],
  );
  fillRectangle(context, concreteFill, [0, 790, 900, 410]);
  fillPath(context, '#dcb537', 'M112 790h16L8 1200h-40Z');
  fillPath(context, '#dcb537', 'M772 790h16L932 1200h-40Z');
  for (const x of [36, 828]) {
    fillPath(context, '#e8b92c', `M${x} 850V610a18 18 0 0 1 36 0V850Z`);
    for (const y of [640, 720, 800]) {
      fillRectangle(context, '#23272c', [x, y, 36, 36]);
    }
    fillRectangle(context, '#0003', [x + 25, 606, 11, 244]);
  }
}

function drawPallet(context: CanvasContext): void {
  context.filter = 'blur(14px)';
  fillPath(context, '#0008', 'M104 1074H740l110 -100H190Z');
  context.filter = 'none';
  fillPath(context, '#d6b887', 'M130 980H710l60 -46H190Z');
  fillPath(context, '#86693f', 'M710 980l60 -46v72l-60 50Z');
  fillRectangle(context, '#2b241b', [130, 980, 580, 76]);
  for (const x of [130, 385, 640]) {
    fillRectangle(context, '#a98856', [x, 996, 70, 46]);
  }
  fillRectangle(context, '#c6a672', [130, 980, 580, 20]);
  fillRectangle(context, '#bb9a66', [130, 1040, 580, 16]);
}

function drawParcel(
  context: CanvasContext,
  { x, y, width, height }: (typeof PARCELS)[number],
  color: string,
): void {
  const shading = createVerticalGradient(
    context,
    [y, y + height],
    ['#fff1', '#0003'],
  );
  const tapeX = x + width / 2 - 16;
  fillPath(context, '#ddb884', `M${x} ${y}h${width}l52 -40h${-width}Z`);
  fillPath(context, '#8c6538', `M${x + width} ${y}l52 -40v${height}l-52 40Z`);
  fillRectangle(context, color, [x, y, width, height]);
  fillRectangle(context, shading, [x, y, width, height]);
  fillPath(
    context,
    '#7d552566',
    `M${tapeX} ${y + 46}v-46l52 -40h32l-52 40v46Z`,
  );

  const labelY = y + height - 76;
  fillRectangle(context, '#f4f2ec', [x + 18, labelY, 92, 60]);
  fillRectangle(context, '#555b63', [x + 26, labelY + 8, 56, 4]);
  fillRectangle(context, '#555b63', [x + 26, labelY + 17, 38, 4]);
  drawBarcode(context, [x + 26, labelY + 29, 76, 24]);
  for (const arrowX of [x + width - 52, x + width - 28]) {
    fillPath(
      context,
      '#33261699',
      `M${arrowX} ${labelY + 22}l10 14h-7v22h-6v-22h-7Z`,
    );
  }
}
