import type { Bounds } from './geo';
import { projectBounds, TILE_SIZE_PX, unprojectExtent, WORLD_WIDTH_M } from './webMercator';

/** In points. */
export type ViewportSize = { width: number; height: number };

/** The parts of the viewport that controls and sheets cover, in points. */
export type ViewportPadding = { top: number; bottom: number; horizontal: number };

export function getZoom(visibleBounds: Bounds, viewportWidth: number): number {
  const lonSpan = visibleBounds.east - visibleBounds.west;
  const zoom = Math.log2((360 * viewportWidth) / (TILE_SIZE_PX * lonSpan));
  // Rounding keeps an exact level from reading as 14.999999.
  return Math.round(zoom * 1000) / 1000;
}

/** Returns the bounds of the whole viewport when `subject` is centred in its uncovered part. */
export function frameBounds(
  subject: Bounds,
  viewport: ViewportSize,
  padding: ViewportPadding,
  maxZoom: number,
): Bounds {
  const { minX, minY, maxX, maxY } = projectBounds(subject);
  const freeWidth = Math.max(1, viewport.width - 2 * padding.horizontal);
  const freeHeight = Math.max(1, viewport.height - padding.top - padding.bottom);
  const unitsPerPoint = Math.max(
    (maxX - minX) / freeWidth,
    (maxY - minY) / freeHeight,
    WORLD_WIDTH_M / (TILE_SIZE_PX * 2 ** maxZoom),
  );
  const centerX = (minX + maxX) / 2;
  const centerY = (minY + maxY) / 2;
  return unprojectExtent({
    minX: centerX - (viewport.width / 2) * unitsPerPoint,
    maxX: centerX + (viewport.width / 2) * unitsPerPoint,
    minY: centerY - (freeHeight / 2 + padding.bottom) * unitsPerPoint,
    maxY: centerY + (freeHeight / 2 + padding.top) * unitsPerPoint,
  });
}

/** Tells whether all of `subject` lies in the uncovered part of the viewport. */
export function isFramed(
  subject: Bounds,
  visibleBounds: Bounds,
  viewport: ViewportSize,
  padding: ViewportPadding,
): boolean {
  const extent = projectBounds(subject);
  const visible = projectBounds(visibleBounds);
  const unitsPerPoint = (visible.maxX - visible.minX) / viewport.width;
  return (
    extent.minX >= visible.minX &&
    extent.maxX <= visible.maxX &&
    extent.minY >= visible.minY + padding.bottom * unitsPerPoint &&
    extent.maxY <= visible.maxY - padding.top * unitsPerPoint
  );
}
