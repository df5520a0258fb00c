import { allAround, allIn } from '../native/views.js';
import { PLATFORMS } from '../Phone.js';
import { launchAt } from './support/places.js';

// A style that only the web knows, such as StyleSheet.absoluteFillObject, is dropped in silence.
test.each(PLATFORMS)('on %s, the grid’s lines and a hint lie over the cells', async (platform) => {
  const phone = await launchAt(platform, 'a hint');
  const aroundCells = allAround(phone.view('cell-0'));
  const square = aroundCells.find(({ props }) => props.direction === 'ltr');
  const layerOf = (drawing) =>
    allAround(drawing).find(({ parent }) => aroundCells.includes(parent));
  const layers = allIn(square)
    .filter(({ type }) => type.startsWith('RNSVGSvgView'))
    .map((drawing) => layerOf(drawing).props);

  const overAll = { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' };
  expect(layers).toMatchObject([overAll, overAll]);
});
