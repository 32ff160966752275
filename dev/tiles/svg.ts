export type Attributes = Record<string, string | number | undefined>;

function formatAttribute([name, value]: [string, Attributes[string]]): string {
  if (value === undefined) return '';
  return ` ${name}="${typeof value === 'number' ? +value.toFixed(2) : value}"`;
}

/** Nothing is escaped: every text comes from the fixture, and holds no markup character. */
export function createElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  return `<${name}${Object.entries(attributes).map(formatAttribute).join('')}>${children.join('')}</${name}>`;
}

export function fillPath(pathData: string, fill: string, attributes?: Attributes): string {
  return pathData && createElement('path', { d: pathData, fill, ...attributes });
}

export function strokePath(
  pathData: string,
  stroke: string,
  widthPx: number,
  attributes?: Attributes,
): string {
  return fillPath(pathData, 'none', { stroke, 'stroke-width': widthPx, ...attributes });
}

export function fillImage(fill: string): string {
  return createElement('rect', { width: '100%', height: '100%', fill });
}

export type LabelStyle = { color: string; haloColor: string; sizePx: number; weight?: number };

/** Returns the attributes of centred text with a halo. */
export function getLabelAttributes({
  color,
  haloColor,
  sizePx,
  weight = 600,
}: LabelStyle): Attributes {
  return {
    fill: color,
    stroke: haloColor,
    'stroke-width': 2.4,
    'paint-order': 'stroke',
    'font-size': sizePx,
    'font-weight': weight,
    'text-anchor': 'middle',
    'dominant-baseline': 'central',
  };
}
