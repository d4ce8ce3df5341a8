import type { Rectangle, ScreenPoint } from "../../types/map";

export function moveBox(box: Rectangle, { x, y }: ScreenPoint): Rectangle {
  return { ...box, x: box.x + x, y: box.y + y };
}

export function createSquare(center: ScreenPoint, side: number): Rectangle {
  return { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
}

export function overlapsAnyBox(box: Rectangle, others: readonly Rectangle[]): boolean {
  return others.some(
    ({ x, y, width, height }) =>
      box.x < x + width && x < box.x + box.width && box.y < y + height && y < box.y + box.height,
  );
}
