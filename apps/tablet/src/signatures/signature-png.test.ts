import { chartLimits } from '@ems/chart';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { signaturePng } from './signature-png';
import { isSigned, type Stroke } from './strokes';

const decode = (strokes: Stroke[]) => PNG.sync.read(Buffer.from(signaturePng(strokes), 'base64'));

test('another decoder reads the PNG, cropped, with ink on the stroke and paper beside it', () => {
  const { width, height, data } = decode([
    [
      [300, 200],
      [401, 200],
      [401, 250],
    ],
  ]);
  const grey = (x: number, y: number) => data[4 * (y * width + x)];
  expect([width, height]).toEqual([109, 58]);
  expect([grey(50, 4), grey(105, 30)]).toEqual([0, 0]);
  expect([grey(50, 30), grey(0, 0), grey(108, 57)]).toEqual([255, 255, 255]);
});

test('no scribble, however dense, makes an image that the server would refuse', () => {
  const point = fc.tuple(fc.nat(1500), fc.nat(550));
  const scribble = fc.array(fc.array(point, { minLength: 1, maxLength: 30 }), {
    minLength: 1,
    maxLength: 20,
  });
  fc.assert(
    fc.property(scribble, (strokes) => {
      expect(signaturePng(strokes).length).toBeLessThan(chartLimits.imageLength);
      expect(decode(strokes).width).toBeLessThan(610);
    }),
    { seed: 6, numRuns: 20 },
  );
});

test('a stray touch is not a signature', () => {
  expect([
    isSigned([]),
    isSigned([
      [
        [10, 10],
        [12, 11],
      ],
    ]),
    isSigned([
      [
        [10, 10],
        [40, 40],
      ],
    ]),
  ]).toEqual([false, false, true]);
});
