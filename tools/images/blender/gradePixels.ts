import { mapRange } from '../mapRange';
import type { Grade } from '../scene/types';

const MIDDLE_GREY = 0.18;
/** Values above this are compressed towards 1. */
const SHOULDER_START = 0.55;
/** Values of this order are darkened, which deepens shadows. */
const TOE_WIDTH = 0.012;
/** 0 keeps the hue and saturation of highlights exactly. 1 lets them fade to white, as on film. */
const HIGHLIGHT_FADE = 0.6;

/** Maps linear light in [0, ∞) to [0, 1) and leaves the midtones almost unchanged. */
function applyToneCurve(light: number): number {
  const value = (1.04 * light * (light + TOE_WIDTH / 2)) / (light + TOE_WIDTH * 1.5);
  const headroom = 1 - SHOULDER_START;
  return value < SHOULDER_START ? value : 1 - headroom ** 2 / (value - SHOULDER_START + headroom);
}

/** The sRGB transfer function, sampled over [0, 1] and scaled to 8 bits. */
const SRGB_TABLE = mapRange(
  2 ** 14,
  (_, value) => 255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055),
);

function encodeSrgb(value: number): number {
  return SRGB_TABLE[Math.round(Math.min(value, 1) * (SRGB_TABLE.length - 1))];
}

/** Converts linear, premultiplied RGBA to 8-bit sRGB with straight alpha. */
export function gradePixels(pixels: Float32Array, grade: Grade): Uint8ClampedArray {
  const { exposure = 0, contrast = 1, saturation = 1 } = grade;
  const exposureGain = 2 ** exposure;
  const output = new Uint8ClampedArray(pixels.length);
  const color = new Float64Array(3);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    const gain = exposureGain / Math.max(alpha, 0.01);
    const luminance = 0.2126 * pixels[offset] + 0.7152 * pixels[offset + 1] + 0.0722 * pixels[offset + 2];
    for (let channel = 0; channel < 3; channel++) {
      const value = Math.max(1e-6, gain * (luminance + (pixels[offset + channel] - luminance) * saturation));
      color[channel] = contrast === 1 ? value : MIDDLE_GREY * (value / MIDDLE_GREY) ** contrast;
    }
    const peak = Math.max(color[0], color[1], color[2]);
    const peakGain = applyToneCurve(peak) / peak;
    for (let channel = 0; channel < 3; channel++) {
      const value = color[channel];
      const tonedValue = value * peakGain * (1 - HIGHLIGHT_FADE) + applyToneCurve(value) * HIGHLIGHT_FADE;
      output[offset + channel] = encodeSrgb(tonedValue);
    }
    output[offset + 3] = alpha * 255;
  }
  return output;
}
