import path from 'node:path';

import type {Element} from 'xast';
import {toXml} from 'xast-util-to-xml';
import {x} from 'xastscript';

type Attributes = Record<string, string | number>;

/** One drawing pass over one layer's features. Lengths are in points. */
export interface Pass {
  layer: string;
  rules: Element[];
  attributes?: Attributes;
}

export interface Stylesheet {
  backgroundColor: string;
  passes: Pass[];
}

export function createRule(filter: string, ...symbolizers: Element[]): Element {
  return x('Rule', {}, x('Filter', filter), ...symbolizers);
}

export function createFill(color: string): Element {
  return x('PolygonSymbolizer', {fill: color, gamma: 0.7});
}

export function createStroke(
  color: string,
  width: number,
  attributes: Attributes = {},
): Element {
  return x('LineSymbolizer', {
    stroke: color,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...attributes,
  });
}

export function createText(attributes: Attributes): Element {
  return x(
    'TextSymbolizer',
    {
      'face-name': 'Pretendard Std Medium',
      'halo-radius': 1.25,
      // Blocks are rendered separately, so a label across an edge would be cut.
      'avoid-edges': 'true',
      ...attributes,
    },
    '[name]',
  );
}

export function getLayerPath(directory: string, layer: string): string {
  return path.join(directory, `${layer}.geojson`);
}

export function serializeStylesheet(
  {backgroundColor, passes}: Stylesheet,
  layerDirectory: string,
): string {
  const elements = passes.flatMap(({layer, rules, attributes}, index) => [
    x('Style', {name: `pass${index}`, ...attributes}, rules),
    x(
      'Layer',
      {name: layer, srs: 'epsg:3857'},
      x('StyleName', `pass${index}`),
      x(
        'Datasource',
        {},
        x('Parameter', {name: 'type'}, 'geojson'),
        x('Parameter', {name: 'file'}, getLayerPath(layerDirectory, layer)),
      ),
    ),
  ]);
  return toXml(
    x(
      'Map',
      {
        srs: 'epsg:3857',
        'background-color': backgroundColor,
        'buffer-size': 64,
      },
      elements,
    ),
  );
}
