import sharp from 'sharp';

const BIT_COUNT = 16;

/**
 * Blurs each camera frame whose number is not a multiple of `sharpInterval`, and draws the number in binary along its
 * top edge. `window.frameTimestampsMs` maps each number to the timestamp with which the frame was analysed.
 */
export async function startNumberingFrames(page, sharpInterval) {
  await page.evaluate(
    ([interval, bitCount]) => {
      const { scene, services } = window.phone;
      const { drawScene } = scene;
      const timestampsMs = (window.frameTimestampsMs = []);
      let context;
      scene.drawScene = (frameContext, timestampMs) => {
        context = frameContext;
        drawScene(context, timestampMs);
        if (timestampsMs.length % interval === 0) return;
        context.resetTransform();
        context.globalAlpha = 0.5;
        context.drawImage(context.canvas, 1, 1);
        context.globalAlpha = 1;
      };
      // Analysis listeners run before the frame is encoded.
      services.frameSource.addAnalysisListener(({ timestampMs }) => {
        const frameNumber = timestampsMs.push(timestampMs) - 1;
        const sidePx = context.canvas.width / bitCount;
        for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
          context.fillStyle = (frameNumber >> bitIndex) & 1 ? 'white' : 'black';
          context.fillRect(bitIndex * sidePx, 0, sidePx, sidePx);
        }
      });
    },
    [sharpInterval, BIT_COUNT],
  );
}

export async function readFrameNumber(imagePath) {
  const { data, info } = await sharp(imagePath).greyscale().raw().toBuffer({ resolveWithObject: true });
  const sidePx = info.width / BIT_COUNT;
  const bits = Array.from({ length: BIT_COUNT }, (_, bitIndex) => data[Math.floor((bitIndex + 0.5) * sidePx)] >> 7);
  return bits.reduce((frameNumber, bit, bitIndex) => frameNumber + (bit << bitIndex), 0);
}
