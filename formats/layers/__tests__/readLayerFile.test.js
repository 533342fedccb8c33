import { gzipSync, strToU8, zipSync } from 'fflate';
import { buildKml, buildParcelKml, PARCEL_RING } from '../../../dev/testing/layerFiles.js';
import { createYieldToUi } from '../../yielding.js';
import { MAX_IMAGERY_BYTES, MAX_LAYER_VERTEX_COUNT, MAX_SHAPE_COUNT, MAX_VECTOR_BYTES } from '../limits.js';
import { classifyLayerFile, readVectorFile } from '../readLayerFile.js';
import { decodeVectorLayer, encodeVectorLayer } from '../vectorLayer.js';

const PARCEL = { type: 'Polygon', coordinates: [PARCEL_RING] };
const POINT = { type: 'Point', coordinates: [-76.5, 42.44] };
const LINE = { type: 'LineString', coordinates: PARCEL_RING.slice(0, 2) };

const readJson = (value) => readVectorFile('site.geojson', strToU8(JSON.stringify(value)));
const listGeometries = ({ features }) => features.map((feature) => feature.geometry);

describe('classifyLayerFile', () => {
  it.each([
    ['Site.KMZ', 'vector'],
    ['parcels.shp.zip', 'vector'],
    ['aerial.MBTiles', 'imagery'],
  ])('classifies %s as %s', (name, expectedKind) => {
    expect(classifyLayerFile({ name, byteCount: 100 })).toBe(expectedKind);
  });

  it.each([
    ['plan.pdf', 100, 'unsupported_type'],
    ['parcels.shp', 100, 'loose_shapefile'],
    ['site.kml', 0, 'empty_file'],
    ['site.kml', MAX_VECTOR_BYTES + 1, 'file_too_large'],
    ['aerial.mbtiles', MAX_IMAGERY_BYTES + 1, 'file_too_large'],
  ])('refuses %s of %d bytes as %s', (name, byteCount, expectedCode) => {
    expect(() => classifyLayerFile({ name, byteCount })).toThrow(expectedCode);
  });
});

describe('KML', () => {
  const POINT_KML = `<Point><coordinates>${POINT.coordinates}</coordinates></Point>`;
  const LINE_KML = `<LineString><coordinates>${LINE.coordinates.join(' ')}</coordinates></LineString>`;

  it.each([
    ['altitudes', PARCEL_RING.map((position) => `${position},120`).join('\n')],
    ['spaces after commas', PARCEL_RING.map(([lon, lat]) => `${lon}, ${lat}, 0`).join(' ')],
    ['an unclosed ring', PARCEL_RING.slice(0, -1).join(' ')],
  ])('reads a polygon written with %s', async (_description, coordinateText) => {
    const layer = await readVectorFile('site.kml', buildParcelKml({ coordinateText }));

    expect(listGeometries(layer)).toEqual([PARCEL]);
  });

  it('keeps attributes and drops style properties', async () => {
    const content = `<name>Peñasco</name><Style><LineStyle><color>ff0000ff</color></LineStyle></Style>
      <ExtendedData><Data name="cover"><value>ʻōhiʻa ≤ 5%</value></Data></ExtendedData>`;

    const layer = await readVectorFile('site.kml', buildParcelKml({ content }));

    expect(layer.features[0].properties).toEqual({ name: 'Peñasco', cover: 'ʻōhiʻa ≤ 5%' });
  });

  it('converts an HTML attribute table to lines of text', async () => {
    const table = '<table><tr><td>Owner</td>\n<td>A &amp; B</td></tr><tr><td>Acres</td><td>12</td></tr></table>';
    const content = `<description><![CDATA[${table}<script>var x;</script>]]></description>`;

    const layer = await readVectorFile('site.kml', buildParcelKml({ content }));

    expect(layer.features[0].properties.description).toBe('Owner: A & B\nAcres: 12');
  });

  it.each([
    ['a MultiGeometry', `<MultiGeometry>${POINT_KML}${LINE_KML}</MultiGeometry>`, [POINT, LINE]],
    ['a track', '<gx:Track><gx:coord>-76.5 42.44 9</gx:coord><gx:coord>-76.49 42.44 9</gx:coord></gx:Track>', [LINE]],
    [
      'a point beside a path of one position',
      `${POINT_KML}<LineString><coordinates>1,1</coordinates></LineString>`,
      [POINT],
    ],
  ])('reads %s', async (_description, content, expectedGeometries) => {
    const layer = await readVectorFile('site.kml', buildKml(`<Placemark>${content}</Placemark>`));

    expect(listGeometries(layer)).toEqual(expectedGeometries);
  });

  it('puts the outer ring first when the file lists a hole before it', async () => {
    const hole = '<LinearRing><coordinates>-76.492,42.441 -76.491,42.441 -76.491,42.442</coordinates></LinearRing>';
    const outer = `<LinearRing><coordinates>${PARCEL_RING.join(' ')}</coordinates></LinearRing>`;
    const polygon = `<Polygon><innerBoundaryIs>${hole}</innerBoundaryIs><outerBoundaryIs>${outer}</outerBoundaryIs></Polygon>`;

    const layer = await readVectorFile('site.kml', buildKml(`<Placemark>${polygon}</Placemark>`));

    expect(layer.features[0].geometry.coordinates).toEqual([PARCEL_RING, expect.any(Array)]);
  });

  it('keeps multibyte text that spans several chunks', async () => {
    const name = 'ʻōhiʻa≤'.repeat(30_000);

    const layer = await readVectorFile('site.kml', buildParcelKml({ content: `<name>${name}</name>` }));

    expect(layer.features[0].properties.name).toBe(name);
  });

  it('accepts a byte order mark and a blank line before the declaration', async () => {
    const text = `\uFEFF\n<?xml version="1.0"?><kml><Placemark>${POINT_KML}</Placemark></kml>`;

    expect(listGeometries(await readVectorFile('site.kml', strToU8(text)))).toEqual([POINT]);
  });

  it('stops before the end of a file once the import is canceled', async () => {
    const bytes = buildKml(`${`<Placemark>${POINT_KML}</Placemark>`.repeat(2000)}</Unopened>`);
    const yieldToUi = createYieldToUi(AbortSignal.abort());

    await expect(readVectorFile('site.kml', bytes, yieldToUi)).rejects.toThrow('signal was aborted');
  });

  it('accepts the undeclared xsi prefix', async () => {
    const content = '<name xsi:schemaLocation="kml22gx.xsd">Parcel</name>';

    const layer = await readVectorFile('site.kml', buildParcelKml({ content }));

    expect(layer.features).toHaveLength(1);
  });

  it.each([
    ['invalid_text', buildParcelKml().slice(0, -20)],
    ['non_numeric_coordinates', buildParcelKml({ coordinateText: `W76.5,42.44,0 ${PARCEL_RING.join(' ')}` })],
    ['no_shapes', buildKml('')],
    ['only_network_links', buildKml('<NetworkLink><Link><href>other.kml</href></Link></NetworkLink>')],
    ['only_image_overlays', buildKml('<GroundOverlay><Icon><href>plan.png</href></Icon></GroundOverlay>')],
  ])('refuses a file with %s', async (code, bytes) => {
    await expect(readVectorFile('site.kml', bytes)).rejects.toMatchObject({ code });
  });
});

describe('KMZ', () => {
  it('reads every KML entry', async () => {
    const bytes = zipSync({ 'doc.kml': buildParcelKml(), 'files/MORE.KML': buildParcelKml() });

    expect(listGeometries(await readVectorFile('site.kmz', bytes))).toEqual([PARCEL, PARCEL]);
  });

  it.each([
    ['content_too_large', zipSync({ 'doc.kml': new Uint8Array(MAX_VECTOR_BYTES + 1) })],
    ['no_layer_in_archive', zipSync({ 'plan.pdf': strToU8('%PDF') })],
    ['invalid_archive', zipSync({ 'doc.kml': buildParcelKml() }).slice(0, 100)],
  ])('refuses an archive with %s', async (code, bytes) => {
    await expect(readVectorFile('site.kmz', bytes)).rejects.toMatchObject({ code });
  });
});

describe('GPX', () => {
  it('reads tracks and waypoints', async () => {
    const gpx = `<gpx xmlns="http://www.topografix.com/GPX/1/1"><wpt lat="42.44" lon="-76.5"><ele>9</ele></wpt>
      <trk><trkseg><trkpt lat="42.44" lon="-76.5"/><trkpt lat="42.44" lon="-76.49"/></trkseg></trk></gpx>`;

    const layer = await readVectorFile('walk.gpx', strToU8(gpx));

    expect(listGeometries(layer)).toEqual([POINT, LINE]);
  });

  it('reads a route with its own name, not that of a point', async () => {
    const gpx = `<gpx><rte><name>Access</name>
      <rtept lat="42.44" lon="-76.5"><name>Gate</name></rtept><rtept lat="42.44" lon="-76.49"/></rte></gpx>`;

    const { features } = await readVectorFile('walk.gpx', strToU8(gpx));

    expect(features).toEqual([{ type: 'Feature', properties: { name: 'Access' }, geometry: LINE }]);
  });

  it('keeps the segments of a track apart, and skips one with a single point', async () => {
    const segment = '<trkseg><trkpt lat="42.44" lon="-76.5"/><trkpt lat="42.44" lon="-76.49"/></trkseg>';
    const gpx = `<gpx><trk>${segment}<trkseg><trkpt lat="1" lon="1"/></trkseg>${segment}</trk></gpx>`;

    const layer = await readVectorFile('walk.gpx', strToU8(gpx));

    expect(listGeometries(layer)).toEqual([
      { type: 'MultiLineString', coordinates: [LINE.coordinates, LINE.coordinates] },
    ]);
  });
});

describe('GeoJSON', () => {
  it.each([
    ['a geometry', PARCEL],
    ['a feature', { type: 'Feature', properties: null, geometry: PARCEL }],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [PARCEL] }],
    ['a row without a shape', { type: 'FeatureCollection', features: [{ geometry: null }, { geometry: PARCEL }] }],
  ])('reads a file with %s', async (_description, value) => {
    expect(listGeometries(await readJson(value))).toEqual([PARCEL]);
  });

  it('names the coordinates of a projected file', async () => {
    await expect(readJson({ type: 'Point', coordinates: [842701.84, 889002.17] })).rejects.toMatchObject({
      userMessage: expect.stringContaining('842701.84, 889002.17 are not a longitude and latitude'),
    });
  });

  it('refuses degrees that are declared as NAD27', async () => {
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::4267' } };

    await expect(readJson({ ...POINT, crs })).rejects.toMatchObject({ code: 'unsupported_projection' });
  });

  it('names the shape that is invalid', async () => {
    const features = [{ geometry: POINT }, { geometry: { type: 'Polygon', coordinates: PARCEL_RING } }];

    await expect(readJson({ type: 'FeatureCollection', features })).rejects.toMatchObject({
      userMessage: expect.stringContaining('Shape 2 has'),
    });
  });

  it.each([
    ['5,000 shapes', { type: 'FeatureCollection', features: Array(MAX_SHAPE_COUNT + 1).fill({ geometry: POINT }) }],
    ['200,000 vertices', { type: 'LineString', coordinates: Array(MAX_LAYER_VERTEX_COUNT + 1).fill([1, 2]) }],
  ])('refuses more than %s', async (limitText, value) => {
    await expect(readJson(value)).rejects.toMatchObject({ userMessage: expect.stringContaining(limitText) });
  });
});

describe('the stored layer file', () => {
  it('decodes to the shapes that were encoded', async () => {
    const layer = await readVectorFile('site.kml', buildParcelKml());

    expect(await decodeVectorLayer(await encodeVectorLayer(layer))).toEqual(layer);
  });

  it('is refused when its shapes are invalid', async () => {
    const bytes = gzipSync(strToU8('{"type":"Polygon","coordinates":"none"}'));

    await expect(decodeVectorLayer(bytes)).rejects.toThrow('damaged_file');
  });

  it('is refused when it is cut off', async () => {
    const bytes = await encodeVectorLayer(await readVectorFile('site.kml', buildParcelKml()));

    await expect(decodeVectorLayer(bytes.slice(0, -20))).rejects.toThrow('damaged_file');
  });
});
