import type * as Mediabunny from 'mediabunny';
import { writeWhole, type Files } from '../../../src/services/files';
import type { VideoFormat, VideoWriter } from '../../../src/services/videoEncoder';
import { importVendor } from '../importVendor';
import { paintLandscape } from './landscape';

const CLIP = { seconds: 3, fps: 20 };

let bunny: typeof Mediabunny;

const inputOf = (video: Blob) =>
  new bunny.Input({ source: new bunny.BlobSource(video), formats: bunny.ALL_FORMATS });
const inMemory = () =>
  new bunny.Output({ format: new bunny.Mp4OutputFormat(), target: new bunny.BufferTarget() });

async function sampleClip(scene: number) {
  const canvas = new OffscreenCanvas(640, 480);
  const source = new bunny.CanvasSource(canvas, { codec: 'avc', bitrate: 1_000_000 });
  const output = inMemory();
  output.addVideoTrack(source, { frameRate: CLIP.fps });
  await output.start();
  for (let frame = 0; frame < CLIP.seconds * CLIP.fps; frame++) {
    paintLandscape(canvas, scene, frame / CLIP.fps);
    await source.add(frame / CLIP.fps, 1 / CLIP.fps);
  }
  await output.finalize();
  return new Blob([output.target.buffer!], { type: 'video/mp4' });
}

async function firstFrame(video: Blob) {
  const track = await inputOf(video).getPrimaryVideoTrack();
  const frame =
    track && (await new bunny.CanvasSink(track).getCanvas(await track.getFirstTimestamp()));
  if (!frame) throw new Error('That video has no picture.');
  return frame.canvas;
}

async function videoMetadata(video: Blob) {
  const { date, raw = {} } = await inputOf(video).getMetadataTags();
  // ISO 6709, such as +53.5571+013.2610/, under the iPhone's key or Android's.
  const stated = raw['com.apple.quicktime.location.ISO6709'] ?? raw['©xyz'];
  const text = stated instanceof Uint8Array ? new TextDecoder().decode(stated) : stated;
  const match = typeof text === 'string' ? /([+-][\d.]+)([+-][\d.]+)/.exec(text) : null;
  return {
    takenAt: date?.getTime(),
    position: match && { lat: Number(match[1]), lon: Number(match[2]) },
  };
}

async function bareCopy(files: Files, video: Blob, name: string) {
  const output = inMemory();
  await (await bunny.Conversion.init({ input: inputOf(video), output, tags: {} })).execute();
  return writeWhole(files, 'cache', name, new Uint8Array(output.target.buffer!));
}

async function beginVideo(files: Files, name: string, format: VideoFormat): Promise<VideoWriter> {
  const { width, height, fps, bitsPerSecond } = format;
  const file = await files.create('cache', name);
  const output = new bunny.Output({
    // Fragments are written front to back as they are made, so none waits in memory.
    format: new bunny.Mp4OutputFormat({ fastStart: 'fragmented' }),
    target: new bunny.StreamTarget(new WritableStream({ write: ({ data }) => file.write(data) })),
  });
  const source = new bunny.VideoSampleSource({ codec: 'avc', bitrate: bitsPerSecond });
  output.addVideoTrack(source, { frameRate: fps });
  await output.start();

  let frames = 0;
  return {
    async addFrame(pixels) {
      const sample = new bunny.VideoSample(pixels, {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        timestamp: frames++ / fps,
        duration: 1 / fps,
      });
      await source.add(sample).finally(() => sample.close());
    },
    finish: () => output.finalize().then(() => file.close()),
    async cancel() {
      await output.cancel();
      await file.close();
      await files.remove('cache', name);
    },
  };
}

export async function videos() {
  bunny = await importVendor('mediabunny.mjs');
  return { sampleClip, firstFrame, videoMetadata, bareCopy, beginVideo };
}
