import { FIRST_VALUE_CODE } from '@/core/grids/tiles';

export const HATCH_PERIOD_PT = 12;

/** Colours a padded tile of codes. No coverage is hatched, and nothing detected is transparent. */
export const GRID_SHADER_SOURCE = `
uniform shader codes;
uniform shader palette;
uniform float2 tileOrigin;
uniform float codesPerPoint;
uniform float hatchPhase;
uniform float isInterpolated;

const float FIRST_VALUE_CODE = ${FIRST_VALUE_CODE}.0;
const float HATCH_PERIOD = ${HATCH_PERIOD_PT}.0;

float readCode(float2 cell) {
  return floor(codes.eval(cell + 0.5).a * 255.0 + 0.5);
}

// Bilinear, with no weight for a cell that has no value.
float interpolateCode(float2 position) {
  float2 cell = floor(position - 0.5);
  float2 f = position - 0.5 - cell;
  float4 corners = float4(
    readCode(cell), readCode(cell + float2(1, 0)), readCode(cell + float2(0, 1)), readCode(cell + 1.0));
  float4 weights = float4((1.0 - f.x) * (1.0 - f.y), f.x * (1.0 - f.y), (1.0 - f.x) * f.y, f.x * f.y);
  weights *= step(FIRST_VALUE_CODE, corners);
  return dot(corners, weights) / dot(weights, float4(1));
}

half4 getHatchColor(float2 point) {
  float distanceToLine = abs(mod(point.x + point.y + hatchPhase, HATCH_PERIOD) - 0.5 * HATCH_PERIOD);
  float alpha = mix(0.42, 0.14, smoothstep(0.4, 1.2, distanceToLine));
  return half4(float3(0.5, 0.55, 0.63) * alpha, alpha);
}

half4 main(float2 point) {
  float2 position = (point - tileOrigin) * codesPerPoint + 1.0;
  float code = readCode(floor(position));
  if (code == 0.0) return getHatchColor(point);
  if (isInterpolated > 0.5 && code >= FIRST_VALUE_CODE) code = interpolateCode(position);
  return palette.eval(float2(code + 0.5, 0.5));
}
`;
