import { createZoomTransform } from '../../tabs/documents/viewer/zoomTransform';

/** Square content in a viewport twice as high. */
function createTransform() {
  const transform = createZoomTransform({ width: 400, height: 800 }, { width: 400, height: 400 });
  const translation = {};
  transform.translation.addListener((value) => Object.assign(translation, value));
  return { transform, translation };
}

test('zooming keeps the content under the fingers in place', () => {
  const { transform, translation } = createTransform();
  transform.zoomTo(4, { x: 100, y: 350 });
  expect(translation).toEqual({ x: 300, y: 150 });
});

test('panning stops at the edge of the content', () => {
  const { transform, translation } = createTransform();
  transform.zoomTo(3);
  transform.panBy({ x: 5000, y: -5000 });
  expect(translation).toEqual({ x: 400, y: -200 });
});

test('zooming out centers the content again', () => {
  const { transform, translation } = createTransform();
  transform.zoomTo(4, { x: 0, y: 200 });
  transform.zoomTo(0.5);
  expect(translation).toEqual({ x: 0, y: 0 });
});
