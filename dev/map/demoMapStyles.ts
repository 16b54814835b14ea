import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type {MapStyles} from '../../src/device/browser/map/mapStyles';
import {DEMO_MAP_BOUNDS, DEMO_TILES} from './demoMapBounds';
import {type MapColor, type MapColors, mapColors} from './demoMapColors';
import {ALLEYS, MAIN_ROADS, PARKS, STREETS} from './featureClasses';

type Origin = Pick<
  FillLayerSpecification,
  'id' | 'source' | 'source-layer' | 'maxzoom' | 'filter'
>;

const CREDIT = '© OpenStreetMap contributors';
const {south, west, north, east} = DEMO_MAP_BOUNDS;

function isOneOf(classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function fromTiles(id: string, layer: string, classes?: string[]): Origin {
  return {
    id,
    source: 'tiles',
    'source-layer': layer,
    filter: classes ? isOneOf(classes) : true,
  };
}

function fromOverview(id: string, classes: string[]): Origin {
  return {
    id: `overview-${id}`,
    source: 'overview',
    maxzoom: DEMO_TILES.zoom,
    filter: isOneOf(classes),
  };
}

function area(origin: Origin, color: MapColor): FillLayerSpecification {
  return {...origin, type: 'fill', paint: {'fill-color': color}};
}

/** `width` is in points, at the tiles' own zoom. */
function road(
  origin: Origin,
  color: MapColor,
  width: number,
): LineLayerSpecification {
  return {
    ...origin,
    type: 'line',
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      // prettier-ignore
      'line-width': [
        'interpolate', ['exponential', 1.5], ['zoom'],
        9, width / 8,
        DEMO_TILES.zoom, width,
        18, width * 9,
      ],
    },
  };
}

function layersIn(colors: MapColors): LayerSpecification[] {
  return [
    {id: 'land', type: 'background', paint: {'background-color': colors.land}},
    area({...fromOverview('lake', ['lake']), maxzoom: 24}, colors.water),
    area(fromOverview('parks', PARKS), colors.park),
    area(fromOverview('water', ['water']), colors.water),
    road(fromOverview('main-roads', MAIN_ROADS), colors.road, 3.5),
    area(fromTiles('parks', 'landuse', PARKS), colors.park),
    area(fromTiles('water', 'water'), colors.water),
    road(fromTiles('alleys', 'road', ALLEYS), colors.road, 0.5),
    road(fromTiles('streets', 'road', STREETS), colors.road, 1.4),
    road(fromTiles('main-roads', 'road', MAIN_ROADS), colors.road, 3.5),
    {
      ...fromTiles('places', 'place_label'),
      type: 'symbol',
      // With no glyph server in the style, MapLibre draws the page's own font.
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Poppins-Regular'],
        'text-size': 12,
        'text-padding': 16,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.land,
        'text-halo-width': 1.5,
      },
    },
  ];
}

function styleIn(origin: string, colors: MapColors): StyleSpecification {
  const base = `${origin}/demo-map`;
  return {
    version: 8,
    sources: {
      tiles: {
        type: 'vector',
        tiles: [`${base}/{x}/{y}.mvt`],
        minzoom: DEMO_TILES.zoom,
        maxzoom: DEMO_TILES.zoom,
        bounds: [west, south, east, north],
        attribution: CREDIT,
      },
      overview: {
        type: 'geojson',
        data: `${base}/overview.geojson`,
        attribution: CREDIT,
      },
    },
    layers: layersIn(colors),
  };
}

export function demoMapStyles(origin: string): MapStyles {
  return {
    light: styleIn(origin, mapColors.light),
    dark: styleIn(origin, mapColors.dark),
  };
}

export async function loadDemoMapStyles(): Promise<MapStyles> {
  // MapLibre keeps each letter as first drawn, so the font has to be there.
  await document.fonts.load('12px Poppins-Regular');
  return demoMapStyles(window.location.origin);
}
